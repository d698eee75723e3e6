export interface CharacterSet {
  /** The @fontsource subset that holds these characters. */
  source: string;
  ranges: [first: number, last: number][];
}

/** Each font is cut into these parts, and a page asks only for those that its text uses. */
export const CHARACTER_SETS = {
  latin: {
    source: "latin",
    ranges: [
      [0x20, 0xff],
      [0x152, 0x153],
      [0x2013, 0x2026],
      [0x20ac, 0x20ac],
      [0x2122, 0x2122],
    ],
  },
  // A price in rupees should not cost a visitor the whole extended alphabet.
  currencies: {
    source: "latin-ext",
    ranges: [
      [0x20a0, 0x20ab],
      [0x20ad, 0x20bf],
    ],
  },
  extended: {
    source: "latin-ext",
    ranges: [
      [0x100, 0x151],
      [0x154, 0x17f],
      [0x218, 0x21b],
    ],
  },
  vietnamese: {
    source: "vietnamese",
    ranges: [
      [0x1a0, 0x1b0],
      [0x1ea0, 0x1ef9],
    ],
  },
  greek: { source: "greek", ranges: [[0x384, 0x3ce]] },
  cyrillic: {
    source: "cyrillic",
    ranges: [
      [0x400, 0x45f],
      [0x490, 0x491],
    ],
  },
} satisfies Record<string, CharacterSet>;
