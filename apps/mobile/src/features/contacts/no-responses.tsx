import type { Page } from "@fingerpost/rules/page";
import { EmptyState } from "@fingerpost/ui";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

interface Props {
  page: Page;
  mayShare: boolean;
}

type Step = Pick<ComponentProps<typeof EmptyState>, "message" | "action">;

function nextStep({ page, mayShare }: Props): Step {
  const goTo = (path: string) => () => router.navigate(`/pages/${page.id}${path}`);
  if (!page.blocks.some(({ type }) => type === "form")) {
    return {
      message: "Add a form to your page to collect sign-ups and answers.",
      action: { label: "Add a form", icon: "plus", onPress: goTo("?block=form") },
    };
  }
  if (page.status !== "published") {
    return {
      message: "People can fill in your form once the page is published.",
      action: { label: "Open the editor", onPress: goTo("") },
    };
  }
  return {
    message: "When someone fills in your form, their answers show here.",
    action: mayShare
      ? { label: "Share your page", icon: "share", onPress: goTo("/share") }
      : undefined,
  };
}

export function NoResponses(props: Props): ReactNode {
  return <EmptyState icon="inbox" title="No responses yet" {...nextStep(props)} />;
}
