import {
  CodeField,
  ColorField,
  confirm,
  DateTimeField,
  Sheet,
  Text,
  toast,
  UiProvider,
} from "@fingerpost/ui";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import {
  act,
  fireEvent,
  renderAsync,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Modal, Platform } from "react-native";

const show = (element: ReactElement) => renderAsync(element, { wrapper: UiProvider });

const sheet = (open: boolean) => (
  <Sheet open={open} title="Link" onRequestClose={() => {}}>
    <Text>Fields</Text>
  </Sheet>
);

/** Answers the platform's picker, and gives the zones that it was opened in. */
async function pick(moment: Date) {
  if (Platform.OS === "ios") {
    const picker = await screen.findByTestId("picker");
    const zones = [picker.props.timeZoneName];
    fireEvent(picker, "valueChange", {}, moment);
    await userEvent.press(screen.getByRole("button", { name: "Done" }));
    return zones;
  }
  const dialogs = jest.mocked(DateTimePickerAndroid.open).mock.calls;
  for (const mode of ["date", "time"]) {
    const [dialog] = dialogs.at(-1)!;
    expect(dialog.mode).toBe(mode);
    dialog.onValueChange!({} as never, moment);
  }
  return dialogs.map(([dialog]) => dialog.timeZoneName);
}

test("a moment is shown and picked by the clock of the given zone", async () => {
  const onChange = jest.fn();
  const value = new Date("2027-03-08T12:30:00Z");
  const picked = new Date("2027-03-09T04:00:00Z");
  await show(
    <DateTimeField label="Start" timeZone="Asia/Kolkata" value={value} onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole("button", { name: "Start: Mon 8 Mar 2027, 18:00" }));

  expect(new Set(await pick(picked))).toEqual(new Set(["Asia/Kolkata"]));
  expect(onChange.mock.calls).toEqual([[picked]]);
});

test("a question opens inside the open sheet, the only place where iOS would show it", async () => {
  await show(sheet(true));
  await screen.findByText("Fields");
  let answer: Promise<boolean> | undefined;
  act(() => void (answer = confirm({ title: "Discard?", confirmLabel: "Discard" })));

  const inSheet = within(screen.UNSAFE_getAllByType(Modal)[0]!);
  await userEvent.press(await inSheet.findByRole("button", { name: "Discard" }));
  expect(await answer).toBe(true);
});

test("a toast outlives the sheet that it appeared in, and leaves once its action is taken", async () => {
  const undo = jest.fn();
  await show(sheet(true));
  await screen.findByText("Fields");
  act(() => toast("Block deleted", { action: { label: "Undo", onPress: undo } }));
  await screen.rerenderAsync(sheet(false));

  await userEvent.press(await screen.findByRole("button", { name: "Undo" }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Block deleted")).toBeNull();
});

test("a pasted code loses its spaces and completes", async () => {
  const onComplete = jest.fn();
  await show(
    <CodeField label="Code" digits={6} value="" onChangeText={() => {}} onComplete={onComplete} />,
  );
  await userEvent.paste(screen.getByLabelText("Code"), " 123 456 ");
  expect(onComplete.mock.calls).toEqual([["123456"]]);
});

test("a colour is typed in any common form, or stepped by a screen reader", async () => {
  const onChange = jest.fn();
  await show(<ColorField label="Colour" value="#ff0000" onChange={onChange} />);
  await userEvent.paste(screen.getByLabelText("Colour"), "1F4");
  expect(onChange).toHaveBeenLastCalledWith("#11ff44");

  await userEvent.paste(screen.getByLabelText("Colour"), "reddish");
  expect(screen.getByText("Type a colour such as #1f4fd1")).toBeOnTheScreen();

  fireEvent(screen.getByLabelText("Brightness"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(onChange).toHaveBeenLastCalledWith("#fa0000");
});
