import type { Network } from "./networks";

export type NamedNetwork = Exclude<Network, "email" | "phone" | "website">;

/** Addresses are matched without their scheme, and without `www.`, `m.` or a country in front. */
interface HandleForms {
  /** Lenient, since networks change their rules: it keeps out only what would break the link. */
  handle: RegExp;
  /** Captures the handle from the address of a profile. */
  address?: RegExp;
  /** Matches the part worth keeping of an address without a handle: a channel, a short link. */
  whole?: RegExp;
}

const NAME = /^\w[\w.-]{0,63}$/;
const NAME_IN_ANY_SCRIPT = /^[\p{L}\p{N}_][\p{L}\p{M}\p{N}_.·-]{0,99}$/u;

export const HANDLE_FORMS: Record<NamedNetwork, HandleForms> = {
  instagram: {
    handle: /^\w[\w.]{0,29}$/,
    address:
      /^instagr(?:am\.com|\.am)\/(?:_u\/)?(?!(?:p|reels?|tv|stories|explore|share|accounts)\/)([^/?#]+)/i,
  },
  threads: { handle: NAME, address: /^threads\.(?:com|net)\/@([^/?#]+)/i },
  tiktok: {
    handle: NAME,
    address: /^tiktok\.com\/@([^/?#]+)/i,
    whole: /^(?:v[mt]\.tiktok\.com|tiktok\.com\/t)\/\w+/i,
  },
  youtube: {
    handle: NAME_IN_ANY_SCRIPT,
    address: /^youtube\.com\/@([^/?#]+)/i,
    whole: /^(?:music\.)?youtube\.com\/(?:channel|c|user)\/[\w%.-]+/i,
  },
  x: {
    handle: /^\w{1,15}$/,
    address: /^(?:x|twitter)\.com\/(?!(?:i|intent|home|search|hashtag)\b)@?([^/?#]+)/i,
  },
  facebook: {
    handle: NAME_IN_ANY_SCRIPT,
    address:
      /^(?:facebook\.com|fb\.com|fb\.me)\/(?!\w+\.php|(?:watch|reel|photo|events)[/?])([^/?#]+)/i,
    whole:
      /^facebook\.com\/(?:profile\.php\?id=\d+|(?:people|pages|groups|share|p)(?:\/[^\s/?#]+)+)/i,
  },
  linkedin: {
    handle: NAME_IN_ANY_SCRIPT,
    address: /^(?:linkedin\.com)?\/?in\/([^/?#]+)/i,
    whole: /^linkedin\.com\/(?:company|school|showcase)\/[^\s/?#]+/i,
  },
  snapchat: {
    handle: NAME,
    address: /^snapchat\.com\/(?:add\/|@)([^/?#]+)/i,
    whole: /^(?:t\.snapchat\.com|snapchat\.com\/t)\/\w+/i,
  },
  pinterest: {
    handle: NAME,
    address: /^pinterest(?:\.[a-z]{2,3}){1,2}\/(?!pin\/)([^/?#]+)/i,
    whole: /^pin\.it\/\w+/i,
  },
  telegram: {
    handle: NAME,
    address: /^(?:t|telegram)\.me\/(?:s\/)?([^/?#]+)/i,
    whole: /^t\.me\/(?:\+|joinchat\/)[\w-]+/i,
  },
  whatsapp: {
    handle: /^\+[1-9]\d{6,14}$/,
    address: /^(?:wa\.me\/|(?:api\.)?whatsapp\.com\/send\/?\?phone=)(?:\+|%2B)?(\d+)/i,
    whole: /^(?:wa\.me\/(?:message|qr|c)|chat\.whatsapp\.com|whatsapp\.com\/channel)\/\w+/i,
  },
  twitch: { handle: NAME, address: /^twitch\.tv\/(?!(?:videos|directory)\/)([^/?#]+)/i },
  reddit: {
    handle: /^[\w-]{1,30}$/,
    address: /^(?:(?:old\.)?reddit\.com)?\/?u(?:ser)?\/([^/?#]+)/i,
    whole: /^reddit\.com\/r\/\w+/i,
  },
  github: { handle: /^[\w-]{1,39}$/, address: /^github\.com\/(?:orgs\/|sponsors\/)?([^/?#]+)/i },
  bluesky: {
    handle: /^(?:[a-z\d-]+(?:\.[a-z\d-]+)+|did:plc:\w+)$/i,
    address: /^bsky\.app\/profile\/([^/?#]+)/i,
  },
  mastodon: {
    handle: /^\w[\w.-]*@[a-z\d-]+(?:\.[a-z\d-]+)+$/i,
  },
  discord: {
    handle: /^[a-z\d-]{2,32}$/i,
    address: /^(?:discord\.gg|discord(?:app)?\.com\/invite)\/([^/?#]+)/i,
    whole: /^discord\.com\/users\/\d+/i,
  },
  spotify: {
    handle: /^[a-z\d]{22}$/i,
    address: /^(?:open\.spotify\.com\/(?:intl-\w+\/)?artist\/|spotify:artist:)([^/?#]+)/i,
    whole:
      /^(?:open\.spotify\.com\/(?:intl-\w+\/)?(?:user|show|playlist)|spotify\.link)\/[\w%.-]+/i,
  },
  soundcloud: {
    handle: NAME,
    address: /^soundcloud\.com\/([^/?#]+)/i,
    whole: /^on\.soundcloud\.com\/\w+/i,
  },
  patreon: {
    handle: NAME,
    address: /^patreon\.com\/(?:cw?\/)?(?!posts\/)([^/?#]+)/i,
    whole: /^patreon\.com\/user\?u=\d+/i,
  },
  substack: {
    handle: /^[a-z\d-]{1,63}$/i,
    address: /^(?!open\.)([a-z\d-]+)\.substack\.com(?:[/?#]|$)/i,
    whole: /^(?:substack\.com\/@|open\.substack\.com\/pub\/)[\w-]+/i,
  },
};
