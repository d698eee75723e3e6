/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { MOVING_BACKGROUNDS } from "@fingerpost/rules/design/backgrounds";
import type { Background } from "@fingerpost/rules/design/choices";
import type { VNode } from "preact";

import type { Scene } from "../scene";
import { Picture } from "./picture";

type BackdropProps = { background: Background } & Pick<Scene, "resolvePicture">;

export function Backdrop({ background, ...scene }: BackdropProps): VNode | null {
  if (background.kind === "color") return null;
  return (
    <div class="backdrop">
      {background.kind === "image" ? (
        <Picture scene={scene} url={background.value} sizes="100vmax" />
      ) : (
        MOVING_BACKGROUNDS[background.value].discs.map(({ color }) => <i key={color} />)
      )}
    </div>
  );
}
