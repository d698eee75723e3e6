type Glaze = readonly [light: string, dark: string];

const CELADON: Glaze = ["#b9d6cb", "#4f8278"];
const COBALT: Glaze = ["#6f92c9", "#233c6e"];
const RUST: Glaze = ["#d98a55", "#7d3518"];
const OAT: Glaze = ["#fbf3e4", "#c9b491"];
const OCHRE: Glaze = ["#f0c869", "#a8731d"];
const BARE_CLAY = "#c99770";

/** Each stands on the origin. `lip` is the half-width and the height of its mouth. */
const SHAPES = {
  vase: {
    outline:
      "M-52 0C-120-60-132-170-62-232C-36-255-34-285-46-310H46C34-285 36-255 62-232C132-170 120-60 52 0Z",
    lip: [46, 310],
  },
  bottle: {
    outline:
      "M-58 0C-76-80-80-190-56-250C-40-288-20-300-22-400H22C20-300 40-288 56-250C80-190 76-80 58 0Z",
    lip: [22, 400],
  },
  bowl: {
    outline: "M-52 0V-14C-112-32-142-80-146-130H146C142-80 112-32 52-14V0Z",
    lip: [146, 130],
  },
  cup: { outline: "M-48 0C-66-20-70-90-68-150H68C70-90 66-20 48 0Z", lip: [68, 150] },
} as const;

function pot(
  shape: keyof typeof SHAPES,
  [light, dark]: Glaze,
  x: number,
  y: number,
  scale = 1,
): string {
  const { outline, lip } = SHAPES[shape];
  const id = `${shape}-${x}-${y}`;
  const speckles = Array.from(
    { length: 150 },
    (_, n) =>
      `<circle cx="${((n * n * 37) % 293) - 146}" cy="${-((n * 97) % 401)}" r="${1 + (n % 3) * 0.5}"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <radialGradient id="glaze-${id}" cx=".3" cy=".4" r=".85">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${dark}"/>
    </radialGradient>
    <clipPath id="${id}"><path d="${outline}"/></clipPath>
    <ellipse cx="34" rx="104" ry="10" fill="#2a1408" opacity=".3" filter="url(#soft)"/>
    <path d="${outline}" fill="url(#glaze-${id})"/>
    <g clip-path="url(#${id})">
      <path d="M-150-34Q-90-14-50-30T10-28T80-32T150-26V0H-150Z" fill="${BARE_CLAY}"/>
      <g fill="#3a2010" opacity=".3">${speckles.join("")}</g>
    </g>
    <ellipse cy="${-lip[1]}" rx="${lip[0] - 1}" ry="${lip[0] / 8 + 2}" fill="${dark}" stroke="${light}" stroke-width="4"/>
  </g>`;
}

function scene(width: number, height: number, [light, dark]: Glaze, things: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="soft" y="-200%" height="500%"><feGaussianBlur stdDeviation="7"/></filter>
    <linearGradient id="wall" x2="1" y2="1">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${dark}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#wall)"/>${things.join("")}
  </svg>`;
}

function table(top: number, color: string): string {
  return `<rect y="${top}" width="100%" height="100%" fill="${color}"/>`;
}

const SUNLIGHT = `<path d="M120 0H430L760 600H450ZM470 0H780L1110 600H800Z" fill="#fffaf0" opacity=".4" filter="url(#soft)"/>`;

/** The sample page's pictures, as SVG. */
export const DRAWINGS = {
  avatar: scene(640, 640, RUST, [table(480, "#6b2d15"), pot("vase", OAT, 320, 515, 1.25)]),
  shelf: scene(
    1280,
    760,
    ["#f1e3cf", "#d8bd9c"],
    [
      SUNLIGHT,
      table(590, "#a9744a"),
      pot("bottle", COBALT, 190, 640, 1.1),
      pot("vase", OAT, 640, 630, 1.4),
      pot("vase", RUST, 1090, 640),
      pot("bowl", CELADON, 410, 690, 1.1),
      pot("cup", OCHRE, 880, 685, 1.1),
    ],
  ),
  glazes: scene(
    640,
    640,
    ["#f4ead9", "#e0cbab"],
    [table(480, "#c9a680"), pot("vase", CELADON, 320, 520, 1.3)],
  ),
  wheel: scene(
    640,
    640,
    ["#56789f", "#2b4263"],
    [
      `<rect x="280" y="480" width="80" height="160" fill="#1c2a40"/>`,
      `<ellipse cx="320" cy="470" rx="270" ry="56" fill="#c5ccd4"/>`,
      pot("bowl", RUST, 320, 470, 1.7),
    ],
  ),
  kiln: scene(
    640,
    640,
    ["#4a2317", "#24100a"],
    [
      `<path d="M90 640V300A230 230 0 0 1 550 300V640Z" fill="#f5a53c"/>`,
      table(540, "#8f3410"),
      pot("bottle", COBALT, 245, 570),
      pot("cup", OAT, 410, 580, 1.15),
    ],
  ),
  seconds: scene(
    640,
    640,
    ["#dfe6d3", "#b4c2a3"],
    [table(440, "#8c9c7a"), pot("cup", COBALT, 220, 475, 1.7), pot("cup", OCHRE, 430, 505, 1.4)],
  ),
  glazeBook: scene(640, 640, CELADON, [
    `<rect x="150" y="90" width="350" height="460" rx="12" fill="#fbf3e4"/>`,
    `<path d="M140 90H178V550H140ZM240 160H440V180H240ZM275 200H405V212H275Z" fill="#8f4424"/>`,
    pot("vase", COBALT, 340, 495, 0.75),
  ]),
};
