import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { Card, Icon, Progress, Row, Stack, Tappable, Text } from "@fingerpost/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useUser } from "../../lib/session";
import { countDone, type Step, STEPS } from "./steps";

interface Props {
  page: Page;
  onAddPhoto: () => void;
  onAddBlock: () => void;
  onPublish: () => void;
}

/** Shows the next step, and all five when opened. It leaves once every step is done. */
export function ChecklistCard({ page, onAddPhoto, onAddBlock, onPublish }: Props): ReactNode {
  const mayManage = hasRight(page, useUser().id, "manage");
  const [expanded, setExpanded] = useState(false);

  const next = STEPS.find(({ step }) => !page.checklist[step]);
  // Three of the five steps are beyond an editor's rights.
  if (!next || !mayManage) return null;

  const done = countDone(page.checklist);
  const openShare = (): void => router.push(`/pages/${page.id}/share`);
  const actions: Record<Step, () => void> = {
    photo: onAddPhoto,
    block: onAddBlock,
    published: onPublish,
    shared: openShare,
    firstVisit: openShare,
  };

  return (
    <Card label="Checklist" padding="none" gap="none">
      <Tappable aria-expanded={expanded} onPress={() => setExpanded(!expanded)}>
        <Row gap="sm" paddingX="lg" paddingY="md">
          <Text grow variant="label">
            Get started
          </Text>
          <Text variant="caption" tone="muted">{`${done} of ${STEPS.length}`}</Text>
          <Icon name={expanded ? "chevron-up" : "chevron-down"} size="sm" tone="muted" />
        </Row>
      </Tappable>
      <Stack paddingX="lg">
        <Progress value={done / STEPS.length} label="Steps done" />
      </Stack>
      <Stack paddingY="xs">
        {(expanded ? STEPS : [next]).map(({ step, label }) =>
          page.checklist[step] ? (
            <DoneStep key={step} label={label} />
          ) : (
            <OpenStep key={step} label={label} onPress={actions[step]} />
          ),
        )}
      </Stack>
    </Card>
  );
}

function DoneStep({ label }: { label: string }): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label}: done`} gap="md" paddingX="lg" paddingY="md">
      <Icon name="circle-check" tone="success" />
      <Text variant="label" weight="regular" tone="muted">
        {label}
      </Text>
    </Row>
  );
}

function OpenStep({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Tappable onPress={onPress}>
      <Row gap="md" paddingX="lg" paddingY="md">
        <Icon name="circle" tone="muted" />
        <Text grow variant="label" weight="regular">
          {label}
        </Text>
        <Icon name="chevron-right" size="sm" tone="muted" />
      </Row>
    </Tappable>
  );
}
