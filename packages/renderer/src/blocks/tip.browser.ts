// A typed amount and a ticked one clear each other, so that the form shows just what will be paid.
for (const own of document.querySelectorAll<HTMLInputElement>(".checkout [name=amount]")) {
  const suggestions = own.form?.querySelectorAll<HTMLInputElement>("[name=suggested]") ?? [];
  for (const suggestion of suggestions) {
    suggestion.addEventListener("change", () => (own.value = ""));
    own.addEventListener("input", () => (suggestion.checked = false));
  }
}
