export const NETWORKS = {
  instagram: { name: "Instagram", url: "https://instagram.com/{handle}" },
  threads: { name: "Threads", url: "https://threads.com/@{handle}" },
  tiktok: { name: "TikTok", url: "https://tiktok.com/@{handle}" },
  youtube: { name: "YouTube", url: "https://youtube.com/@{handle}" },
  x: { name: "X", url: "https://x.com/{handle}" },
  facebook: { name: "Facebook", url: "https://facebook.com/{handle}" },
  linkedin: { name: "LinkedIn", url: "https://linkedin.com/in/{handle}" },
  snapchat: { name: "Snapchat", url: "https://snapchat.com/add/{handle}" },
  pinterest: { name: "Pinterest", url: "https://pinterest.com/{handle}" },
  telegram: { name: "Telegram", url: "https://t.me/{handle}" },
  whatsapp: { name: "WhatsApp", url: "https://wa.me/{handle}" },
  twitch: { name: "Twitch", url: "https://twitch.tv/{handle}" },
  reddit: { name: "Reddit", url: "https://reddit.com/user/{handle}" },
  github: { name: "GitHub", url: "https://github.com/{handle}" },
  bluesky: { name: "Bluesky", url: "https://bsky.app/profile/{handle}" },
  mastodon: { name: "Mastodon", url: "https://mastodon.social/@{handle}" },
  discord: { name: "Discord", url: "https://discord.gg/{handle}" },
  spotify: { name: "Spotify", url: "https://open.spotify.com/artist/{handle}" },
  soundcloud: { name: "SoundCloud", url: "https://soundcloud.com/{handle}" },
  patreon: { name: "Patreon", url: "https://patreon.com/{handle}" },
  substack: { name: "Substack", url: "https://{handle}.substack.com" },
  email: { name: "E-mail", url: "mailto:{handle}" },
  phone: { name: "Phone", url: "tel:{handle}" },
  website: { name: "Website", url: "{handle}" },
} as const;
export type Network = keyof typeof NETWORKS;
export const NETWORK_IDS = Object.keys(NETWORKS) as Network[];

export function profileUrl(profile: { network: Network; handle: string }): string {
  return NETWORKS[profile.network].url.replace("{handle}", () => profile.handle);
}
