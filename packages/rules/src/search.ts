/** Without case or Latin accents, so that "cafe" finds "Café". */
export function searchable(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();
}

/** The items whose `searchable` text holds every word typed. With no word, the very same list. */
export function holdingWords<Item>(
  items: Item[],
  typed: string,
  textOf: (item: Item) => string,
): Item[] {
  const words = searchable(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = textOf(item);
    return words.every((word) => text.includes(word));
  });
}
