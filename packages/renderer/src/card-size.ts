/** The size that chat apps expect of the picture beside a link. */
export const CARD_SIZE = { width: 1200, height: 630 };
