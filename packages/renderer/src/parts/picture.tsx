/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { PICTURE_WIDTHS, pictureSize, sizedPictureUrl } from "@fingerpost/rules/media";
import type { VNode } from "preact";

import type { Scene, Shape } from "../scene";

/** How wide a picture that fills its block is drawn. */
export const BLOCK_WIDTHS: Record<Shape, string> = {
  row: "(min-width:660px) 620px,92vw",
  card: "(min-width:660px) 620px,92vw",
  tile: "(min-width:660px) 304px,45vw",
};

interface PictureProps {
  scene: Pick<Scene, "resolvePicture">;
  url: string;
  sizes: string;
  alt?: string;
  class?: string;
  lazy?: boolean;
}

export function Picture({ scene, url, sizes, alt = "", lazy, ...rest }: PictureProps): VNode {
  const address = scene.resolvePicture(url);
  const choices = address.startsWith("data:")
    ? undefined
    : {
        sizes,
        srcset: PICTURE_WIDTHS.map(
          (width) => `${sizedPictureUrl(address, width)} ${width}w`,
        ).join(),
      };
  return (
    <img
      {...rest}
      {...pictureSize(url)}
      loading={lazy ? "lazy" : undefined}
      {...choices}
      src={address}
      alt={alt}
    />
  );
}
