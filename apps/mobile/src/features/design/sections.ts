import { BackgroundOptions } from "./background-options";
import { FontOptions } from "./font-options";
import { LayoutOptions } from "./layout-options";
import { ThemeOptions } from "./theme-options";

export const SECTIONS = [
  { name: "Theme", Choices: ThemeOptions },
  { name: "Font", Choices: FontOptions },
  { name: "Layout", Choices: LayoutOptions },
  { name: "Background", Choices: BackgroundOptions },
] as const;
