import { MAX_TITLE_CHARACTERS, MAX_URL_CHARACTERS } from "./limits";
import { NETWORKS } from "./networks";
import { cleanText, titleSchema } from "./text";
import { shortUrl, urlSchema } from "./urls";

export interface PastedLink {
  title: string;
  url: string;
  /** A line just above that is no link's title. */
  heading?: string;
}

const SHORT_HOSTS = new Map([
  ["youtu.be", "YouTube"],
  ["wa.me", "WhatsApp"],
  ["t.me", "Telegram"],
  ["amzn.to", "Amazon"],
  ["bsky.app", "Bluesky"],
]);
const HOST_ENDING = /(?:\.(?:ac|co|com|edu|gov|net|org)(?=\.\w\w$))?\.[^.]+$/;

/** A title to start from: the site's name. */
export function suggestedTitle(url: string): string {
  // Read from the text, since URL would turn a host in another script into punycode.
  const host = shortUrl(url)
    .replace(/(?::\d+)?(?:[/?#].*)?$/, "")
    .toLowerCase();
  if (/^[\d.]+$|^\[/.test(host)) return host;
  const site = host.replace(HOST_ENDING, "").split(".").at(-1) ?? host;
  const network = Object.values(NETWORKS).find(({ name }) => name.toLowerCase() === site);
  const name = site.charAt(0).toUpperCase() + site.slice(1, MAX_TITLE_CHARACTERS);
  return SHORT_HOSTS.get(host) ?? network?.name ?? name;
}

const MAX_LINE_CHARACTERS = 2 * (MAX_TITLE_CHARACTERS + MAX_URL_CHARACTERS);
const LIST_MARK = /^(?:[-*•·–]|#+|\d{1,4}[.)])\s+/;
const MARKDOWN_LINK = /^\[(.*)\]\((\S+)\)$/;
const FULL_ADDRESS = /https?:\/\/[^\s"<>]+/gi;
const BARE_ADDRESS =
  /(?<=^|[\s,;"<(])(?:[\p{L}\p{M}\d-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#][^\s"<>]*|(?=$|[\s,;">)]|\.$))/gu;
const EDGE_MARKS = /^[\s,;:|"<>)=→–—-]+|[\s,;:|"<>(=→–—-]+$/g;

/** The address without the sentence's own full stop, comma or closing bracket. */
function withoutPunctuation(address: string): string {
  return address.replace(address.includes("(") ? /[.,;]$/ : /\)?[.,;]?$/, "");
}

/** A line's addresses, and the words around them. */
function partsOf(line: string): { addresses: string[]; words: string } {
  const [, label = "", target] = MARKDOWN_LINK.exec(line) ?? [];
  if (target) return { addresses: [target], words: label };
  // In "Node.js course example.com" the address is the last word that looks like one.
  const found = line.match(FULL_ADDRESS) ?? line.match(BARE_ADDRESS)?.slice(-1) ?? [];
  const words = line
    .split(found[0] ?? "\n")
    .map((part) => part.replace(EDGE_MARKS, ""))
    .join(" ");
  return { addresses: found.map(withoutPunctuation), words: found.length > 1 ? "" : words.trim() };
}

function readLine(line: string): { line: string; urls: string[]; title: string | undefined } {
  const { addresses, words } = partsOf(line.length > MAX_LINE_CHARACTERS ? "" : line);
  const urls = addresses.flatMap((address) => urlSchema.safeParse(address).data ?? []);
  // A refused address, like "mailto:me@example.com", is nobody's title.
  const isRefused = urls.length === 0 && /^\S+[:@]\S+$/.test(line);
  return { line, urls, title: isRefused ? undefined : titleSchema.safeParse(words).data };
}

const LIKE_AN_ID = /\d\p{L}|\p{L}\d|\p{Ll}\p{Lu}|^\d+$/u;

/** "Rye starter" for …/rye-starter.html. */
function titleFromPath(url: string): string | undefined {
  const name =
    /[^/]\/(?:[^?#]*\/)?([\p{L}\p{M}\d_-]+)(?:\.\w+)?\/?(?:[?#]|$)/u.exec(url)?.[1] ?? "";
  if (LIKE_AN_ID.test(name)) return undefined;
  const words = name.replace(/[_-]+/g, " ").trim();
  return titleSchema.safeParse(words.charAt(0).toUpperCase() + words.slice(1)).data;
}

function repeated(names: (string | undefined)[]): Set<string | undefined> {
  const seen = new Set<string | undefined>();
  return new Set(names.filter((name) => seen.size === seen.add(name).size));
}

/** Links without a title get their site's name, or their path's where only that tells them apart. */
function withTitles(links: (Omit<PastedLink, "title"> & { title?: string })[]): PastedLink[] {
  const sites = links.map(({ title, url }) => (title ? "" : suggestedTitle(url)));
  const paths = links.map(({ title, url }) => (title ? undefined : titleFromPath(url)));
  const [repeatedSites, repeatedPaths] = [repeated(sites), repeated(paths)];
  return links.map((link, index) => {
    const [site = "", path] = [sites[index], paths[index]];
    const tellsApart = path && repeatedSites.has(site) && !repeatedPaths.has(path);
    return { ...link, title: link.title ?? (tellsApart ? path : site) };
  });
}

/**
 * A link for each address in the text. Its title is the rest of its line, else the line above, else
 * the site's name. Lines that gave nothing come back in `skipped`, so none is lost unseen.
 */
export function pastedLinks(text: string): { links: PastedLink[]; skipped: string[] } {
  const typed = cleanText(text)
    .split("\n")
    .map((line) => line.trim());
  const lines = typed.flatMap((line, index) => {
    if (!line) return [];
    const marks = { isHeading: /^#+\s/.test(line), endsParagraph: !typed[index + 1] };
    return { ...readLine(line.replace(LIST_MARK, "")), ...marks };
  });
  const unused = new Set(lines.filter(({ urls }) => urls.length === 0));
  const isBare = (index: number): boolean => lines[index]?.urls.length === 1 && !lines[index].title;

  function takeWords(index: number): string | undefined {
    const line = lines[index];
    return line?.title && unused.delete(line) ? line.title : undefined;
  }

  const links = lines.flatMap(({ urls, title, endsParagraph }, index) => {
    if (urls.length === 0) return [];
    // Words above several bare addresses name them all.
    const isAlone = isBare(index) && (endsParagraph || !isBare(index + 1));
    const above = isAlone && !lines[index - 1]?.isHeading ? takeWords(index - 1) : undefined;
    const heading = takeWords(index - (above ? 2 : 1));
    return urls.map((url, nth) => ({
      url,
      title: title ?? above,
      ...(heading && !nth && { heading }),
    }));
  });
  return { links: withTitles(links), skipped: [...unused].map(({ line }) => line) };
}

/** A one-line field turns pasted line breaks into spaces. This puts one back after each address. */
export function withLineBreaks(flattened: string): string {
  return flattened.trim().replace(/(\S+)(\s*)/g, (whole, word: string, gap: string) => {
    const endsLine = gap !== "" && partsOf(word.slice(0, MAX_LINE_CHARACTERS)).addresses.length > 0;
    return endsLine ? `${word}\n` : whole;
  });
}
