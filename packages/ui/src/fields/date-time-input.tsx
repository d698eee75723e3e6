import { TZDate } from "@date-fns/tz";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "../controls/button";
import { Tappable } from "../controls/tappable";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Stack } from "../layout/stack";
import { Sheet } from "../overlays/sheet";
import { useTheme } from "../theme/theme";
import { useFieldStyles, type FieldProps } from "./field";

export type DateTimeInputProps = Omit<FieldProps, "hint"> & {
  value: Date | null;
  onChange: (value: Date | null) => void;
  timeZone: string;
  minimum?: Date;
};

const HOUR_MS = 3_600_000;

export function DateTimeInput({
  label,
  error,
  value,
  onChange,
  timeZone,
  minimum,
}: DateTimeInputProps): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const bounds = { timeZoneName: timeZone, minimumDate: minimum };
  const shown = value ? format(new TZDate(value, timeZone), "EEE d MMM yyyy, HH:mm") : "Not set";

  function open(): void {
    const nextHour = new TZDate(Date.now() + HOUR_MS, timeZone).setMinutes(0, 0, 0);
    const start = value ?? new Date(nextHour);
    if (Platform.OS === "ios") return setDraft(start);
    // Android has a dialog for the day and another for the time.
    DateTimePickerAndroid.open({
      ...bounds,
      mode: "date",
      value: start,
      onValueChange: (_dayEvent, day) =>
        DateTimePickerAndroid.open({
          ...bounds,
          mode: "time",
          value: day,
          onValueChange: (_timeEvent, moment) => onChange(moment),
        }),
    });
  }

  function finish(): void {
    onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={[styles.box, styles.opener, !!error && styles.invalid]}
      >
        <Text grow tone={value ? "default" : "muted"}>
          {shown}
        </Text>
        <Icon name="calendar" tone="muted" />
      </Tappable>
      {draft && (
        <Sheet
          open
          title={label}
          onRequestClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={finish} />}
        >
          <Stack align="center">
            <DateTimePicker
              {...bounds}
              mode="datetime"
              display="inline"
              accentColor={colors.accent}
              value={draft}
              onValueChange={(_event, moment) => setDraft(moment)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
