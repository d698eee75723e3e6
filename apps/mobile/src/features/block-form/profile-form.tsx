import { type Page, type PageChanges, pageFieldsSchema } from "@fingerpost/rules/page";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { AssistField } from "../assist/assist-field";
import { useProfileDraft } from "../preview/drafts";
import { FormPicture, FormText } from "./controlled-fields";
import { FormSheet } from "./form-sheet";
import { changedKeys, passingValues } from "./form-values";

const profileSchema = pageFieldsSchema.pick({ title: true, bio: true, avatarUrl: true });

interface Props {
  page: Page;
  onSave(changes: PageChanges): void;
  onClose(): void;
}

export function ProfileForm({ page, onSave, onClose }: Props): ReactNode {
  const [opened] = useState({ title: page.title, bio: page.bio, avatarUrl: page.avatarUrl });
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: opened });
  useProfileDraft(
    page.id,
    passingValues(profileSchema, useWatch({ control: form.control }), opened),
  );

  function save(then?: () => void): void {
    void form.handleSubmit((profile) => {
      onSave(changedKeys(opened, profile));
      then?.();
    })();
  }

  return (
    <FormSheet
      title="Edit profile"
      isDirty={form.formState.isDirty}
      previewOf={page.id}
      onSave={save}
      onClose={onClose}
    >
      <FormPicture control={form.control} name="avatarUrl" label="Photo" shape="round" />
      <FormText control={form.control} name="title" label="Title" />
      <FormText control={form.control} name="bio" label="Bio" multiline />
      <AssistField control={form.control} name="bio" kind="bio" page={page} />
    </FormSheet>
  );
}
