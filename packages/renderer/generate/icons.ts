import * as icons from "simple-icons";

import { constant, writeOutput } from "./output";

const BRANDS = [
  icons.siBluesky,
  icons.siDiscord,
  icons.siFacebook,
  icons.siGithub,
  icons.siInstagram,
  icons.siMastodon,
  icons.siPatreon,
  icons.siPinterest,
  icons.siReddit,
  icons.siSnapchat,
  icons.siSoundcloud,
  icons.siSpotify,
  icons.siSubstack,
  icons.siTelegram,
  icons.siThreads,
  icons.siTiktok,
  icons.siTwitch,
  icons.siWhatsapp,
  icons.siX,
  icons.siYoutube,
];

/** Copies out the few that we show, since Metro would bundle all 3,000. */
export function generateIcons(): Promise<void> {
  const paths = Object.fromEntries(BRANDS.map(({ slug, path }) => [slug, path]));
  return writeOutput("brand-icons.ts", constant("BRAND_ICONS", paths));
}
