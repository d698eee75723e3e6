import { pageFieldsSchema } from "@fingerpost/rules/page";
import { suggestSlug } from "@fingerpost/rules/slugs";
import { Banner, Button, Sheet, TextField, toast } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { useOnline } from "../../lib/online";
import { isPlanLimit } from "../../lib/show-error";
import { deviceTimeZone } from "../../lib/device-zone";
import { inputProps } from "../../lib/input-props";
import { useCreatePage } from "./queries";
import { useOpenPage } from "./recent-pages";
import { SlugField } from "./slug-field";
import { slugRefusal } from "./slug-refusal";

const resolver = zodResolver(pageFieldsSchema.pick({ title: true, slug: true }));

export function NewPageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const online = useOnline();
  const create = useCreatePage();
  const openPage = useOpenPage();
  const form = useForm({ resolver, defaultValues: { title: "", slug: "" } });
  const title = useController({ control: form.control, name: "title" });
  const slug = useController({ control: form.control, name: "slug" });
  const { errors, isDirty } = form.formState;

  function changeTitle(text: string): void {
    // The slug follows the title until the owner types one of their own.
    if (slug.field.value === suggestSlug(title.field.value)) slug.field.onChange(suggestSlug(text));
    title.field.onChange(text);
  }

  const submit = form.handleSubmit((values) => {
    if (create.isPending) return;
    create.mutate(
      { ...values, timeZone: deviceTimeZone() },
      {
        onSuccess({ id }) {
          onClose();
          toast("Page created", {
            tone: "success",
            action: { label: "Add blocks", onPress: () => openPage(id) },
          });
        },
        onError: (error) => (isPlanLimit(error) ? onClose() : form.setError(...slugRefusal(error))),
      },
    );
  });

  return (
    <Sheet
      open
      title="New page"
      unsaved={isDirty}
      onRequestClose={onClose}
      footer={
        <Button
          label="Create page"
          loading={create.isPending}
          disabled={!online}
          onPress={submit}
        />
      }
    >
      {!online && <Banner tone="warning" icon="wifi-off" message="Connect to create a page." />}
      <TextField
        {...inputProps(title)}
        autoFocus
        label="Title"
        hint="Your name, or your shop's. You can change it later."
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={changeTitle}
        onSubmitEditing={() => form.setFocus("slug")}
      />
      <SlugField {...inputProps(slug)} onSubmitEditing={() => void submit()} />
      {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
    </Sheet>
  );
}
