import { type Href, router } from "expo-router";

/** After a reload or a deep link there is nothing to go back to, so `parent` opens. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function goToPages(): void {
  router.dismissTo("/");
}
