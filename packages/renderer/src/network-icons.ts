import type { Network } from "@fingerpost/rules/networks";

import { BRAND_ICONS } from "../generated/brand-icons";

/** Filled paths in a 24 by 24 box. Simple Icons has the brands, but for LinkedIn. */
export const NETWORK_ICONS: Record<Network, string> = {
  ...BRAND_ICONS,
  linkedin:
    "M3.6 1a2.6 2.6 0 1 0 0 5.2 2.6 2.6 0 0 0 0-5.2zM1.3 8.2h4.6V23H1.3zm7.5 0h4.4v2c.7-1.3 2.2-2.4 4.4-2.4 4.4 0 5.4 2.9 5.4 7V23h-4.6v-7.2c0-1.9-.2-3.8-2.4-3.8s-2.6 1.8-2.6 3.7V23H8.8z",
  email:
    "M3 3h18a3 3 0 0 1 2.9 2.3L12 12.6.1 5.3A3 3 0 0 1 3 3zM0 7.8l12 7.4 12-7.4V18a3 3 0 0 1-3 3H3a3 3 0 0 1-3-3z",
  phone:
    "M3.2 1h3.2c.9 0 1.6.6 1.8 1.4l.9 3.8c.2.7-.1 1.4-.6 1.8L6.6 9.5a17 17 0 0 0 7.9 7.9l1.5-1.9c.4-.5 1.1-.8 1.8-.6l3.8.9c.8.2 1.4.9 1.4 1.8v3.2c0 1.2-1 2.2-2.2 2.2A19.8 19.8 0 0 1 1 3.2C1 2 2 1 3.2 1z",
  website:
    "M12 .5c2 2.3 3.4 6.1 3.6 10.5H8.4C8.6 6.6 10 2.8 12 .5zm0 23c-2-2.3-3.4-6.1-3.6-10.5h7.2c-.2 4.4-1.6 8.2-3.6 10.5zM9.2.8C7.6 3.5 6.5 7 6.4 11H.5A11.5 11.5 0 0 1 9.2.8zm5.6 0A11.5 11.5 0 0 1 23.5 11h-5.9c-.1-4-1.2-7.5-2.8-10.2zM.5 13h5.9c.1 4 1.2 7.5 2.8 10.2A11.5 11.5 0 0 1 .5 13zm17.1 0h5.9a11.5 11.5 0 0 1-8.7 10.2c1.6-2.7 2.7-6.2 2.8-10.2z",
};
