import { type Page, pageFieldsSchema } from "@fingerpost/rules/page";
import { SLUG_HOLD_DAYS } from "@fingerpost/rules/slugs";
import { Banner, Button, Sheet, toast } from "@fingerpost/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { inputProps } from "../../lib/input-props";
import { SlugField } from "../pages/slug-field";
import { slugRefusal } from "../pages/slug-refusal";
import { useChangeSetting } from "./mutations";

const resolver = zodResolver(pageFieldsSchema.pick({ slug: true }));

export function SlugSheet({ page, onClose }: { page: Page; onClose: () => void }): ReactNode {
  const change = useChangeSetting(page.id);
  const form = useForm({ resolver, defaultValues: { slug: page.slug } });
  const slug = useController({ control: form.control, name: "slug" });
  const { errors, isDirty } = form.formState;

  const submit = form.handleSubmit((values) => {
    if (values.slug === page.slug) return onClose();
    change.mutate(values, {
      onSuccess: () => {
        onClose();
        toast("Link changed", { tone: "success" });
      },
      onError: (error) => form.setError(...slugRefusal(error)),
    });
  });

  return (
    <Sheet
      open
      title="Change the link"
      unsaved={isDirty}
      onRequestClose={onClose}
      footer={<Button label="Save" loading={change.isPending} onPress={submit} />}
    >
      <SlugField {...inputProps(slug)} autoFocus onSubmitEditing={() => void submit()} />
      {page.status !== "draft" && (
        <Banner
          message={`The old link and its QR code lead here for ${SLUG_HOLD_DAYS} days. Update your bios and anything printed before then.`}
        />
      )}
      {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
    </Sheet>
  );
}
