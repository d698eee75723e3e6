const networks = {
  instagram: { name: "Instagram", url: "https://instagram.com/{handle}" },
  tiktok: { name: "TikTok", url: "https://tiktok.com/@{handle}" },
  youtube: { name: "YouTube", url: "https://youtube.com/@{handle}" },
  whatsapp: { name: "WhatsApp", url: "https://wa.me/{handle}", example: "+91 98765 43210" },
  x: { name: "X", url: "https://x.com/{handle}" },
  facebook: { name: "Facebook", url: "https://facebook.com/{handle}" },
  threads: { name: "Threads", url: "https://threads.com/@{handle}" },
  linkedin: {
    name: "LinkedIn",
    url: "https://linkedin.com/in/{handle}",
    example: "linkedin.com/in/name",
  },
  email: { name: "E-mail", url: "mailto:{handle}", example: "name@example.com" },
  phone: { name: "Phone", url: "tel:{handle}", example: "+91 98765 43210" },
  website: { name: "Website", url: "{handle}", example: "example.com" },
  snapchat: { name: "Snapchat", url: "https://snapchat.com/add/{handle}" },
  pinterest: { name: "Pinterest", url: "https://pinterest.com/{handle}" },
  telegram: { name: "Telegram", url: "https://t.me/{handle}" },
  twitch: { name: "Twitch", url: "https://twitch.tv/{handle}" },
  reddit: { name: "Reddit", url: "https://reddit.com/user/{handle}", example: "u/name" },
  github: { name: "GitHub", url: "https://github.com/{handle}" },
  bluesky: {
    name: "Bluesky",
    url: "https://bsky.app/profile/{handle}",
    example: "@name.bsky.social",
  },
  mastodon: { name: "Mastodon", url: "https://{handle}", example: "@name@mastodon.social" },
  discord: { name: "Discord", url: "https://discord.gg/{handle}", example: "discord.gg/invite" },
  spotify: {
    name: "Spotify",
    url: "https://open.spotify.com/artist/{handle}",
    example: "open.spotify.com/artist/…",
  },
  soundcloud: { name: "SoundCloud", url: "https://soundcloud.com/{handle}" },
  patreon: { name: "Patreon", url: "https://patreon.com/{handle}" },
  substack: {
    name: "Substack",
    url: "https://{handle}.substack.com",
    example: "name.substack.com",
  },
};

export type Network = keyof typeof networks;
export const NETWORKS: Record<Network, { name: string; url: string; example?: string }> = networks;
/** The most used first. */
export const NETWORK_IDS = Object.keys(NETWORKS) as Network[];

export interface Profile {
  network: Network;
  /** A name or a number, or the whole address of a profile that has neither. */
  handle: string;
}

export function exampleHandle(network: Network): string {
  return NETWORKS[network].example ?? "@name";
}

function inAddress({ network, handle }: Profile): string {
  if (network === "mastodon") return handle.split("@").reverse().join("/@");
  return network === "whatsapp" ? handle.replace("+", "") : handle;
}

export function profileUrl(profile: Profile): string {
  if (/^https?:\/\//i.test(profile.handle)) return profile.handle;
  return NETWORKS[profile.network].url.replace("{handle}", () => encodeURI(inAddress(profile)));
}
