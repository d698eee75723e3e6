import {
  Button,
  Field,
  Icon,
  makeStyles,
  radius,
  Row,
  Spinner,
  Stack,
  Tappable,
} from "@fingerpost/ui";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { UploadStatus } from "./upload-status";
import { usePicturePicker } from "./use-picture-picker";
import { usePictureUri } from "./use-picture-uri";

const THUMBNAIL_PT = 72;
const WIDE_HEIGHT_PT = 148;

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** The picture's address. */
  value: string | null | undefined;
  onChange(address: string | null): void;
  /** On phones a round one is cropped as it is picked. */
  shape: "square" | "round" | "wide";
}

export function PictureField({ label, hint, error, value, onChange, shape }: Props): ReactNode {
  const styles = useStyles();
  const uri = usePictureUri(value, shape === "wide" ? 640 : 288);
  const { pick, isPreparing, refusal } = usePicturePicker(shape === "round", onChange);
  const Line = shape === "wide" ? Stack : Row;
  const verb = value ? "Replace" : "Choose";
  const noun = label.toLowerCase();

  return (
    <Field label={label} hint={hint} error={refusal ?? error}>
      <Stack gap="sm">
        <Line gap="md">
          {/* A larger target for a thumb. Keyboards and screen readers have the button. */}
          <Tappable
            aria-hidden
            tabIndex={-1}
            disabled={isPreparing}
            onPress={pick}
            style={[styles.well, styles[shape], !value && styles.empty]}
          >
            {uri ? (
              <Image
                source={{ uri }}
                accessibilityLabel=""
                contentFit={shape === "wide" ? "contain" : "cover"}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              !isPreparing && <Icon name="image-plus" size="lg" tone="muted" />
            )}
            {isPreparing && <Spinner label="Preparing the picture" />}
          </Tappable>
          <Row gap="sm" wrap shrink>
            <Button
              size="sm"
              variant="secondary"
              label={value ? verb : `${verb} ${noun}`}
              accessibilityLabel={`${verb} ${noun}`}
              loading={isPreparing}
              onPress={pick}
            />
            {!!value && (
              <Button
                size="sm"
                variant="quiet"
                label="Remove"
                accessibilityLabel={`Remove ${noun}`}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
        </Line>
        {!!value && <UploadStatus address={value} />}
      </Stack>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  well: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.recessed,
  },
  empty: { borderStyle: "dashed", borderColor: colors.outline },
  square: { width: THUMBNAIL_PT, height: THUMBNAIL_PT },
  round: { width: THUMBNAIL_PT, height: THUMBNAIL_PT, borderRadius: radius.full },
  wide: { height: WIDE_HEIGHT_PT },
}));
