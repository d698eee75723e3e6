/** Hue, saturation and brightness, each from 0 to 1. */
export type Hsv = { hue: number; saturation: number; brightness: number };

export function hsvToHex({ hue, saturation, brightness }: Hsv): string {
  const channels = [5, 3, 1].map((offset) => {
    const sector = (offset + hue * 6) % 6;
    const level = brightness * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
    return Math.round(level * 255)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

export function hexToHsv(hex: string): Hsv {
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16) / 255;
  const [red, green, blue] = [channel(1), channel(3), channel(5)];
  const brightness = Math.max(red, green, blue);
  const chroma = brightness - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0, brightness };

  let sector = 4 + (red - green) / chroma;
  if (brightness === red) sector = (6 + (green - blue) / chroma) % 6;
  else if (brightness === green) sector = 2 + (blue - red) / chroma;
  return { hue: sector / 6, saturation: chroma / brightness, brightness };
}

/** Reads a colour as people type it (`#A1B2C3`, `a1b2c3`, `#abc`) into `#rrggbb`. */
export function parseHex(typed: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(typed.trim().toLowerCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}
