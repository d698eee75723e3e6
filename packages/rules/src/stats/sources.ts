import { cleanText } from "../text";
import { hostOf } from "../urls";

const DIRECT = "Direct";
const MAX_SOURCE_CHARACTERS = 60;

/** `app` marks an in-app browser's user agent. `tag` matches a host, a package or a utm_source. */
const SOURCES: { name: string; app?: RegExp; tag: RegExp }[] = [
  // Ahead of Instagram, whose name Threads also carries.
  {
    name: "Threads",
    app: /Barcelona/,
    tag: /^threads$|(^|\.)threads\.(com|net)$|^com\.instagram\.barcelona$/,
  },
  {
    name: "Instagram",
    app: /Instagram/,
    tag: /^(ig|insta|instagram)$|(^|\.)instagram\.com$|^com\.instagram\./,
  },
  {
    name: "Facebook",
    app: /FBAN|FB_IAB|MetaIAB/,
    tag: /^(fb|facebook)$|(^|\.)(facebook|messenger)\.com$|^com\.facebook\./,
  },
  {
    name: "TikTok",
    app: /musical_ly|BytedanceWebview/,
    tag: /^tiktok$|(^|\.)tiktok\.com$|^com\.zhiliaoapp\./,
  },
  { name: "Snapchat", app: /Snapchat/, tag: /^snapchat$|(^|\.)snapchat\.com$|^com\.snapchat\./ },
  {
    name: "LinkedIn",
    app: /LinkedInApp/,
    tag: /^(linkedin|lnkd\.in)$|(^|\.)linkedin\.com$|^com\.linkedin\./,
  },
  { name: "Pinterest", app: /\[Pinterest\//, tag: /^(com\.)?pinterest$|(^|\.)pinterest\.com$/ },
  { name: "X", app: /Twitter/, tag: /^(x|twitter|t\.co)$|(^|\.)(x|twitter)\.com$|^com\.twitter\./ },
  { name: "WhatsApp", app: /WAiOS\/|WA4A\//, tag: /^(com\.)?whatsapp$|(^|\.)whatsapp\.com$/ },
  { name: "Telegram", tag: /^(telegram|t\.me)$|(^|\.)telegram\.org$|^org\.telegram\./ },
  {
    name: "YouTube",
    tag: /^(youtube|youtu\.be)$|(^|\.)youtube\.com$|^com\.google\.android\.youtube$/,
  },
  { name: "Reddit", tag: /^reddit$|(^|\.)reddit\.com$|^com\.reddit\./ },
  { name: "Bluesky", tag: /^bluesky$|(^|\.)bsky\.app$/ },
  {
    name: "Google",
    tag: /^google(\.[a-z]{2,3}){0,2}$|^com\.google\.android\.googlequicksearchbox$/,
  },
];
const NAMED_SOURCES = new Set([DIRECT, ...SOURCES.map(({ name }) => name)]);

function nameOf(tag: string): string {
  if (tag === "") return "";
  const known = SOURCES.find((source) => source.tag.test(tag));
  return known?.name ?? cleanText(tag.slice(0, MAX_SOURCE_CHARACTERS));
}

interface Arrival {
  utmSource?: string | null;
  referrer?: string | null;
  userAgent: string;
  /** A visit that comes from our own pages came from nowhere new. */
  ownHost: string;
}

export function sourceOf({ utmSource, referrer, userAgent, ownHost }: Arrival): string {
  const tagged = utmSource && nameOf(cleanText(utmSource).toLowerCase());
  const known = tagged || SOURCES.find(({ app }) => app?.test(userAgent))?.name;
  if (known || !referrer) return known || DIRECT;
  const host = hostOf(referrer.includes("://") ? referrer : `https://${referrer.trim()}`);
  return (host !== ownHost && nameOf(host.replace(/^www\./, ""))) || DIRECT;
}

/** Whether the name is one of our own few, not one that a visitor could make up. */
export function isNamedSource(source: string): boolean {
  return NAMED_SOURCES.has(source);
}
