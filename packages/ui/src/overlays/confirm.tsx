import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "../controls/button";
import { Text } from "../display/text";
import { makeStyles } from "../theme/theme";
import { radius, space } from "../theme/tokens";
import { DISMISSAL_MS } from "./dismissal";
import { Layer } from "./layer";
import { useOverlays, type Question } from "./store";

/** Asks a question above whatever is open. Dismissing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().asking?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useOverlays.setState({ asking: null });
      // The answer often closes the sheet underneath, which has to wait for the question to go.
      const mustWait = DISMISSAL_MS > 0 && useOverlays.getState().sheets.length > 0;
      if (mustWait) setTimeout(resolve, DISMISSAL_MS, confirmed);
      else resolve(confirmed);
    }
    useOverlays.setState({ asking: { question, answer } });
  });
}

export function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const asking = useOverlays((overlays) => overlays.asking);
  if (!asking) return null;

  const { title, message, confirmLabel, cancelLabel = "Cancel", danger } = asking.question;
  const decline = (): void => asking.answer(false);
  return (
    <Layer label={title} onRequestClose={decline} style={styles.stage}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" heading={2} lines={4}>
          {title}
        </Text>
        {!!message && (
          <Text variant="label" weight="regular" tone="muted">
            {message}
          </Text>
        )}
        <View style={styles.answers}>
          <Button variant="secondary" label={cancelLabel} onPress={decline} />
          <Button
            variant={danger ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => asking.answer(true)}
          />
        </View>
      </ScrollView>
    </Layer>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  stage: { alignItems: "center", justifyContent: "center", padding: space.xl },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 380,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.lifted}`,
  },
  content: { gap: space.sm, padding: space.xl },
  // Reversed, so that the safe answer takes the first focus and still sits at the bottom.
  answers: { flexDirection: "column-reverse", gap: space.sm, marginTop: space.md },
}));
