import { HANDLE_FORMS, type NamedNetwork } from "./handle-forms";
import { exampleHandle, type Network, NETWORKS, type Profile } from "./networks";
import { emailSchema } from "./text";
import { hostOf, urlSchema } from "./urls";

const SCHEME = /^https?:\/\//i;
const HOST_PREFIX =
  /^(?:www|m|mobile|web|[a-z]{2}(?:-[a-z]{2})?(?=\.(?:linkedin|pinterest|facebook)))\./i;
// The 0 that is dialled only from inside a country. These countries keep theirs.
const TRUNK_ZERO = /^(\+(?!(?:39|378|225|229|241|242)\b)\d{1,3})[ -]*(?:\(0\)|[ -]\(?0)/;

/**
 * Digits, after a `+` where a country code is given. It goes by form alone: the table of each
 * country's numbers would be in the app's first load.
 */
function dialled(typed: string): string {
  return typed
    .replace(/^tel:/i, "")
    .replace(/^00 ?/, "+")
    .replace(TRUNK_ZERO, "$1")
    .replace(/[\s().\u2010-\u2015-]/g, "");
}

function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function fromAddress(network: NamedNetwork, typed: string): string | undefined {
  const { handle, address, whole } = HANDLE_FORMS[network];
  const bare = typed.replace(SCHEME, "").replace(HOST_PREFIX, "");
  const kept = whole?.exec(bare)?.[0];
  if (kept) return `https://${kept}`;
  const found = (network === "whatsapp" ? "+" : "") + decoded(address?.exec(bare)?.[1] ?? "");
  return handle.test(found) ? found : undefined;
}

function fromName(network: NamedNetwork, typed: string): string | undefined {
  let name = typed.replace(/^@\s*/, "");
  // Ten digits or fewer are a national number, which would reach a stranger abroad.
  if (network === "whatsapp") name = dialled(name).replace(/^\d{11}/, "+$&");
  if (network === "mastodon") {
    name = name
      .replace(SCHEME, "")
      .replace(/^([^/]+)\/(?:@|users\/)([\w.-]+)(?:[/?#].*)?$/, "$2@$1");
  }
  const isSiteItself =
    name.toLowerCase().replace(HOST_PREFIX, "") === hostOf(NETWORKS[network].url);
  return HANDLE_FORMS[network].handle.test(name) && !isSiteItself ? name : undefined;
}

/** A handle as it is stored, from one typed with or without `@`, or pasted as an address. */
export function readHandle(network: Network, pasted: string): string | undefined {
  // Phones wrap a copied name or number in invisible direction marks.
  const typed = pasted.replace(/\p{Cf}/gu, "").trim();
  if (network === "website") return urlSchema.safeParse(typed).data;
  const plain = typed.normalize("NFKC");
  if (network === "email") return emailSchema.safeParse(plain.replace(/^mailto:/i, "")).data;
  if (network === "phone") return /^\+?\d{5,15}$/.exec(dialled(plain))?.[0].replace(/^00/, "+");
  return fromAddress(network, plain) ?? fromName(network, plain);
}

/** The profile that an address leads to, on whichever network. */
export function profileFromAddress(typed: string): Profile | undefined {
  for (const network of Object.keys(HANDLE_FORMS) as NamedNetwork[]) {
    const handle = fromAddress(network, typed.trim());
    if (handle) return { network, handle };
  }
  return undefined;
}

/** What to say about a handle that `readHandle` can't read. */
export function handleRefusal({ network, handle }: Profile): string {
  const { name } = NETWORKS[network];
  const example = exampleHandle(network);
  const other = profileFromAddress(handle)?.network;
  if (other) return `That address is on ${NETWORKS[other].name}, not ${name}`;
  if (network === "whatsapp") return `Enter the number with its country code, like ${example}`;
  if (network === "phone") return `Enter a number like ${example}`;
  if (network === "email" || network === "website") return `Enter an address like ${example}`;
  return `Enter it like ${example}, or paste the address of your ${name} profile`;
}
