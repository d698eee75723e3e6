import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList } from "react-native";
import { Tappable } from "../controls/tappable";
import { EmptyState } from "../display/empty-state";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Divider } from "../layout/divider";
import { Group } from "../layout/group";
import { ListRow } from "../layout/list-row";
import { Stack } from "../layout/stack";
import { Sheet } from "../overlays/sheet";
import { Field, useFieldStyles, type FieldProps } from "./field";
import { SearchField } from "./search-field";

const MOST_WITHOUT_SEARCH = 12;

type Option<Value> = { value: Value; label: string; detail?: string; leading?: ReactNode };

type Choice<Value> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = "Choose",
  ...field
}: FieldProps & Choice<Value> & { placeholder?: string }): ReactNode {
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.opener, !!field.error && styles.invalid]}
      >
        {chosen?.leading}
        <Text grow tone={chosen ? "default" : "muted"} lines={1}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Tappable>
      <SelectSheet
        open={open}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onRequestClose={() => setOpen(false)}
      />
    </Field>
  );
}

export function SelectSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: Choice<Value> & { open: boolean; title: string; onRequestClose: () => void }): ReactNode {
  const isShort = options.length <= MOST_WITHOUT_SEARCH;

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <ListRow
        key={option.value}
        title={option.label}
        subtitle={option.detail}
        leading={option.leading}
        selected={option.value === value}
        onPress={() => {
          sheet.onRequestClose();
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <Sheet {...sheet} scroll={isShort}>
      {isShort ? (
        <Group>{options.map(renderOption)}</Group>
      ) : (
        <SearchableOptions options={options} renderOption={renderOption} />
      )}
    </Sheet>
  );
}

function SearchableOptions<Value>({
  options,
  renderOption,
}: {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}): ReactNode {
  const [search, setSearch] = useState("");
  const words = search.toLowerCase().trim().split(/\s+/);
  const holding = (has: (text: string, word: string) => boolean): Option<Value>[] =>
    options.filter(({ value, label, detail = "" }) => {
      const text = `${String(value)} ${label} ${detail}`.toLowerCase();
      return words.every((word) => has(text, word));
    });
  // Whole words first, so that "India" comes before "Indiana".
  const found = new Set([
    ...holding((text, word) => text.match(/\w+/g)?.some((whole) => whole === word) ?? false),
    ...holding((text, word) => text.includes(word)),
  ]);
  return (
    <>
      <Stack paddingX="lg" paddingY="sm">
        <SearchField label="Search" value={search} onChangeText={setSearch} />
      </Stack>
      <FlatList
        data={[...found]}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={30}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search" title="Nothing matches" message="Try fewer letters." />
        }
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
