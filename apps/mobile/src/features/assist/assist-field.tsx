import { promptSchema, type SuggestionRequest } from "@fingerpost/contract/routes/assist";
import type { Page } from "@fingerpost/rules/page";
import { askOwner, featureRefusal } from "@fingerpost/rules/plans";
import { Banner, Button, Card, Row, Stack, Text, TextField } from "@fingerpost/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { useApi } from "../../lib/api";
import { useOnline } from "../../lib/online";
import { useUser } from "../../lib/session";
import { errorMessage } from "../../lib/show-error";
import { useWayOut } from "../block-form/open-form";

interface Subject {
  page: Page;
  kind: SuggestionRequest["kind"];
}

const QUESTIONS = { bio: "What should the bio say?", titles: "What is this block for?" };

function Suggestions({
  page,
  kind,
  onAccept,
}: Subject & { onAccept(text: string): void }): ReactNode {
  const api = useApi();
  const isOnline = useOnline();
  const [prompt, setPrompt] = useState("");
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: () => api.suggest({ body: { pageId: page.id, kind, prompt } }),
    meta: { inlineError: true },
  });
  const fault = promptSchema.safeParse(prompt).error?.issues[0]?.message;

  return (
    <>
      <TextField
        autoFocus
        label={QUESTIONS[kind]}
        hint={
          isOnline
            ? "An AI model reads this with your page's title and bio."
            : "Connect to get suggestions."
        }
        error={prompt ? fault : undefined}
        value={prompt}
        onChangeText={setPrompt}
        onSubmitEditing={fault || isPending ? undefined : () => mutate()}
      />
      {error && <Banner tone="danger" message={errorMessage(error)} />}
      <Button
        label={data ? "Suggest others" : "Suggest"}
        variant="secondary"
        disabled={Boolean(fault) || !isOnline}
        loading={isPending}
        onPress={() => mutate()}
      />
      {data?.map((text) => (
        <Card key={text} padding="md" onPress={() => onAccept(text)}>
          <Row gap="md">
            <Text grow>{text}</Text>
            <Text variant="label" tone="accent">
              Use
            </Text>
          </Row>
        </Card>
      ))}
    </>
  );
}

/** AI Assist for one text field of a form. It goes below that field. */
export function AssistField<Values extends FieldValues>({
  control,
  name,
  ...subject
}: Subject & { control: Control<Values>; name: FieldPath<Values> }): ReactNode {
  const { page } = subject;
  const { field } = useController({ control, name });
  const isOwner = useUser().id === page.ownerId;
  const [isOpen, setOpen] = useState(false);
  const [change, setChange] = useState<{ before: string; after: string }>();
  const refusal = featureRefusal(page.plan, "assist");
  const seePlans = useWayOut("See plans", { pathname: "/plan", params: { reason: refusal } });

  function accept(text: string): void {
    setChange({ before: field.value, after: text });
    field.onChange(text);
    setOpen(false);
  }

  return (
    <Stack gap="md">
      <Row justify="between" wrap>
        <Button
          label={isOpen ? "Close AI Assist" : "AI Assist"}
          icon={refusal ? "lock" : "sparkles"}
          variant="quiet"
          size="sm"
          onPress={() => setOpen(!isOpen)}
        />
        {change && change.after === field.value && (
          <Button
            label="Undo"
            accessibilityLabel="Undo the suggestion"
            icon="undo-2"
            variant="quiet"
            size="sm"
            onPress={() => field.onChange(change.before)}
          />
        )}
      </Row>
      {isOpen && refusal && (
        <Banner
          tone="accent"
          icon="crown"
          message={isOwner ? refusal : askOwner(refusal, page.ownerEmail)}
        />
      )}
      {isOpen && refusal && isOwner && <Button variant="secondary" size="sm" {...seePlans} />}
      {isOpen && !refusal && <Suggestions {...subject} onAccept={accept} />}
    </Stack>
  );
}
