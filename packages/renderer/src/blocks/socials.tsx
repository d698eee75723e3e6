/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { NETWORKS, profileUrl } from "@fingerpost/rules/networks";
import type { VNode } from "preact";

import { NETWORK_ICONS } from "../network-icons";
import { safeHref } from "../safe-href";
import type { BlockProps, BlockView } from "../scene";

function Socials({ config }: BlockProps<"socials">): VNode {
  return (
    <div class="socials">
      {config.profiles.map((profile) => (
        <a
          key={profile.network + profile.handle}
          href={safeHref(profileUrl(profile))}
          rel="me ugc"
          data-network={profile.network}
          aria-label={NETWORKS[profile.network].name}
        >
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d={NETWORK_ICONS[profile.network]} />
          </svg>
        </a>
      ))}
    </div>
  );
}

export const socialsView: BlockView<"socials"> = { View: Socials, styles: ["blocks/socials"] };
