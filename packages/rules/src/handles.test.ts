import fc from "fast-check";
import { expect, test } from "vitest";

import { socialsBlock } from "./blocks/socials";
import { profileFromAddress, readHandle } from "./handles";
import { type Network, NETWORK_IDS, NETWORKS, profileUrl } from "./networks";
import { hostOf } from "./urls";

const parse = (network: string, handle: unknown) =>
  socialsBlock.schema.safeParse({ profiles: [{ network, handle }] });

const ARTIST = "0TnOYISbd1XYRBk9myaseg";

const WAYS_TO_TYPE: [Network, address: string, typed: string[]][] = [
  [
    "instagram",
    "https://instagram.com/demo.kiln_",
    [
      "@demo.kiln_",
      " ＠demo.kiln_\u200E",
      "instagram.com/demo.kiln_/?igsh=x1",
      "HTTP://WWW.Instagram.com/demo.kiln_#a",
    ],
  ],
  ["instagram", "https://instagram.com/m.kiln", ["m.kiln"]],
  ["threads", "https://threads.com/@kiln", ["www.threads.net/@kiln?xmt=1"]],
  ["tiktok", "https://tiktok.com/@kiln", ["tiktok.com/@kiln/video/1"]],
  ["tiktok", "https://vm.tiktok.com/ZMa1", ["vm.tiktok.com/ZMa1/"]],
  ["youtube", "https://youtube.com/@%E0%A4%97%E0%A4%A3%E0%A4%BF%E0%A4%A4", ["@गणित"]],
  ["youtube", "https://youtube.com/channel/UC_x-1", ["m.youtube.com/channel/UC_x-1/videos?si=1"]],
  ["x", "https://x.com/kiln", ["https://mobile.twitter.com/kiln?s=21"]],
  [
    "facebook",
    "https://facebook.com/profile.php?id=42",
    ["en-gb.facebook.com/profile.php?id=42&ref=a"],
  ],
  ["linkedin", "https://linkedin.com/in/a-b", ["in.linkedin.com/in/a-b/", "in/a-b"]],
  ["linkedin", "https://linkedin.com/company/kiln", ["www.linkedin.com/company/kiln/about"]],
  ["pinterest", "https://pinterest.com/kiln", ["in.pinterest.com/kiln/", "pinterest.co.uk/kiln"]],
  ["reddit", "https://reddit.com/user/kiln", ["u/kiln", "/u/kiln", "old.reddit.com/u/kiln"]],
  ["mastodon", "https://m.example.org/@kiln", ["@kiln@m.example.org"]],
  [
    "spotify",
    `https://open.spotify.com/artist/${ARTIST}`,
    [`open.spotify.com/intl-de/artist/${ARTIST}?si=1`],
  ],
  ["substack", "https://kiln.substack.com", ["kiln", "kiln.substack.com/p/glazes"]],
  [
    "whatsapp",
    "https://wa.me/919876543210",
    [
      "\u202A+91 98765‑43210\u202C",
      "0091 98765 43210",
      "+91 098765 43210",
      "919876543210",
      "api.whatsapp.com/send?phone=919876543210&text=Hi",
    ],
  ],
  ["whatsapp", "https://wa.me/6561234567", ["+65 6123 4567"]],
  ["phone", "tel:+442079460958", ["+44 (0)20 7946 0958"]],
  ["phone", "tel:+390612345678", ["+39 06 1234 5678"]],
  ["phone", "tel:02079460958", ["(020) 7946-0958"]],
  ["email", "mailto:name@example.com", [" Name@Example.com "]],
  ["website", "https://example.com/Shop", ["example.com/Shop"]],
];

test.each(WAYS_TO_TYPE)("every way of typing it on %s leads to %s", (network, address, ways) => {
  for (const typed of [address, ...ways]) {
    expect(parse(network, typed).data?.profiles.map(profileUrl), typed).toEqual([address]);
  }
});

test.each([
  ["instagram", "tiktok.com/@kiln", "on TikTok, not Instagram"],
  ["instagram", "instagram.com/p/C1x/", "address of your Instagram profile"],
  ["instagram", "www.instagram.com", "address of your Instagram profile"],
  ["instagram", "instagram.com.example.com/kiln", "address of your Instagram profile"],
  ["instagram", "Kiln and Co", "like @name"],
  ["instagram", " ", "can't be empty"],
  ["instagram", 7, "must be text"],
  ["youtube", "youtube.com/watch?v=1", "address of your YouTube profile"],
  ["bluesky", "kiln", "like @name.bsky.social"],
  ["mastodon", "@kiln", "like @name@mastodon.social"],
  ["whatsapp", "98765 43210", "with its country code"],
  ["whatsapp", "098765 43210", "with its country code"],
  ["email", "name@example.com?bcc=a@example.com", "like name@example.com"],
  ["website", "javascript:alert(1)", "like example.com"],
  ["myspace", "kiln", "Network must be one of instagram"],
])("%s refuses %j and says why", (network, typed, reason) => {
  expect(parse(network, typed).error?.issues).toMatchObject([
    { message: expect.stringContaining(reason) },
  ]);
});

const anyTyping = fc
  .record({
    network: fc.constantFrom(...NETWORK_IDS),
    inAddress: fc.boolean(),
    text: fc.oneof(
      fc.string({ unit: fc.constantFrom(..."ab10._-@/?#%+: \\é") }),
      fc.stringMatching(/^\+?\d{5,14}$/),
      fc.emailAddress(),
      fc.string({ unit: "grapheme" }),
    ),
  })
  .map(({ network, inAddress, text }) => {
    const typed = inAddress ? NETWORKS[network].url.replace("{handle}", () => text) : text;
    return parse(network, typed).data?.profiles[0];
  })
  .filter((profile) => profile !== undefined);

const RUNS = { seed: 4, numRuns: 500 };

test("a stored handle reads as itself, and so does its address", () => {
  fc.assert(
    fc.property(anyTyping, (profile) => {
      expect(readHandle(profile.network, profile.handle)).toBe(profile.handle);
      expect(readHandle(profile.network, profileUrl(profile))).toBe(profile.handle);
    }),
    RUNS,
  );
});

test("an icon never leads off its network", () => {
  const anyHost = ["mastodon", "email", "phone", "website"];
  fc.assert(
    fc.property(anyTyping, (profile) => {
      fc.pre(!anyHost.includes(profile.network));
      const site = hostOf(NETWORKS[profile.network].url.replace("{handle}.", ""));
      expect(`.${hostOf(profileUrl(profile))}`.endsWith(`.${site}`)).toBe(true);
      expect(profileFromAddress(profileUrl(profile))).toEqual(profile);
    }),
    RUNS,
  );
});
