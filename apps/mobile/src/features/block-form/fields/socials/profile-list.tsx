import { MAX_PROFILES } from "@fingerpost/rules/blocks/socials";
import { profileFromAddress, readHandle } from "@fingerpost/rules/handles";
import {
  exampleHandle,
  type Network,
  NETWORKS,
  type Profile,
  profileUrl,
} from "@fingerpost/rules/networks";
import { shortUrl } from "@fingerpost/rules/urls";
import { Field, IconButton, Row, type TextFieldProps } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";

import type { FieldsProps, TypedConfig } from "../../block-kind";
import { FormText } from "../../controlled-fields";
import { NetworkGrid } from "./network-grid";

const KEYPADS: Partial<Record<Network, TextFieldProps["kind"]>> = {
  email: "email",
  phone: "phone",
  whatsapp: "phone",
  website: "url",
};

function destination({ network, handle: typed }: Profile): string | undefined {
  const handle = readHandle(network, typed);
  const url = handle ? profileUrl({ network, handle }) : "";
  return url.startsWith("https:") ? `Opens ${shortUrl(url)}` : undefined;
}

export function ProfileList({ form }: FieldsProps<TypedConfig<"socials">>): ReactNode {
  const { control } = form;
  const { fields, append, remove, move } = useFieldArray({ control, name: "profiles" });
  const typed = useWatch({ control, name: "profiles" });
  const fault = useFormState({ control }).errors.profiles;

  // An address names its own network, whichever row it was pasted into.
  function followAddress(index: number, text: string): void {
    const network = profileFromAddress(text)?.network;
    if (!network || typed[index]?.network === "website") return;
    form.setValue(`profiles.${index}.network`, network, { shouldDirty: true });
    void form.trigger(`profiles.${index}.handle`);
  }

  return (
    <>
      {fields.map((field, index) => {
        const profile = typed[index] ?? field;
        const { name } = NETWORKS[profile.network];
        return (
          <FormText
            key={field.id}
            control={control}
            name={`profiles.${index}.handle`}
            label={name}
            kind={KEYPADS[profile.network] ?? "plain"}
            placeholder={exampleHandle(profile.network)}
            hint={destination(profile)}
            onChangeText={(text) => followAddress(index, text)}
            trailing={
              <Row>
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${name} up`}
                    onPress={() => move(index, index - 1)}
                  />
                )}
                <IconButton icon="x" label={`Remove ${name}`} onPress={() => remove(index)} />
              </Row>
            }
          />
        );
      })}
      {fields.length < MAX_PROFILES && (
        <Field label="Add a network" error={fault?.root?.message ?? fault?.message}>
          <NetworkGrid
            onChoose={(network) =>
              append({ network, handle: "" }, { focusName: `profiles.${fields.length}.handle` })
            }
          />
        </Field>
      )}
    </>
  );
}
