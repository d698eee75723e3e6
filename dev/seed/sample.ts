import type { DevServer } from "../server/start";
import type { Account } from "./accounts";
import { SAMPLE_SLUG } from "./logins";

/** The published page to which each subject adds its part. */
export interface Sample {
  server: DevServer;
  owner: Account;
  pageId: string;
}

const BLOCKS = [
  { type: "link", config: { title: "Spring glaze collection", url: "example.com/spring" } },
  { type: "link", config: { title: "Weekend wheel classes", url: "example.com/classes" } },
  { type: "link", config: { title: "Watch a kiln opening", url: "example.com/kiln-opening" } },
  { type: "link", config: { title: "Seconds sale", url: "example.com/seconds" } },
  { type: "link", config: { title: "Tableware for cafés", url: "example.com/trade" } },
  { type: "heading", config: { title: "Visit the studio" } },
  {
    type: "text",
    config: { body: "Open Thursday to Sunday, 11 to 6.\nWalk in and try the wheel." },
  },
  { type: "link", config: { title: "Directions", url: "example.com/directions" } },
] as const;

export async function makeSample(server: DevServer, owner: Account): Promise<Sample> {
  const { api } = owner;
  const { id } = await api.createPage({
    body: { title: "Kiln & Co.", slug: SAMPLE_SLUG, timeZone: "Asia/Kolkata" },
  });
  const params = { id };
  const bio = "Small-batch stoneware and weekend wheel classes in Pune.";
  await api.changePage({ params, body: { bio } });
  for (const body of BLOCKS) await api.addBlock({ params, body });
  await api.publishPage({ params });
  await api.markPageShared({ params });
  return { server, owner, pageId: id };
}
