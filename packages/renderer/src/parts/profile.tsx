/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { initialOf } from "@fingerpost/rules/text";
import type { VisiblePage } from "@fingerpost/rules/visibility";
import type { VNode } from "preact";

import type { Scene } from "../scene";
import { Picture } from "./picture";

export function Profile({ page, scene }: { page: VisiblePage; scene: Scene }): VNode {
  return (
    <header id="profile">
      {page.avatarUrl ? (
        <Picture scene={scene} class="avatar" url={page.avatarUrl} sizes="96px" />
      ) : (
        <div class="avatar initial" aria-hidden="true">
          {initialOf(page.title)}
        </div>
      )}
      <h1 dir="auto">{page.title}</h1>
      {page.bio && (
        <p class="prose" dir="auto">
          {page.bio}
        </p>
      )}
    </header>
  );
}
