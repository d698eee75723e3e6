import { type Destination, landmarksFor, planMove } from "@fingerpost/rules/ordering";
import type { Page } from "@fingerpost/rules/page";
import {
  Button,
  Group,
  Icon,
  ListRow,
  makeStyles,
  radius,
  Row,
  Sheet,
  space,
  Tappable,
  Text,
  TextField,
  useIsWide,
} from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { offerUndo } from "../feedback";
import { STEPS } from "../steps";
import type { Editor } from "../editor";
import { nameOf } from "../wording";

interface Props {
  page: Page;
  ids: string[];
  editor: Editor;
}

function move({ ids, editor }: Props, to: Destination): void {
  editor.close();
  offerUndo(editor.move(ids, to));
}

export function StepButtons(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch">
      {STEPS.map(({ to, name, label, icon }) => (
        <Tappable
          key={to}
          aria-label={label}
          disabled={planMove(props.page.blocks, props.ids, to) === null}
          onPress={() => move(props, to)}
          style={styles.step}
          hoverStyle={styles.hover}
        >
          <Icon name={icon} tone="accent" />
          <Text variant="caption" weight="semibold" align="center">
            {name}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

export function MoveSheet(props: Props): ReactNode {
  const { page, ids, editor } = props;
  const isWide = useIsWide();
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const blocks = editor.edits.find(ids);
  const count = page.blocks.length;

  function moveToTyped(): void {
    const position = Number(typed.replace(/[\s,](?=\d{3}$)/, ""));
    if (Number.isInteger(position) && position >= 1 && position <= count) move(props, position - 1);
    else setError(`Enter a number from 1 to ${count}`);
  }

  return (
    <Sheet open title={`Move ${nameOf(blocks)}`} onRequestClose={editor.close}>
      <StepButtons {...props} />
      <TextField
        label="Position"
        // On a phone the keyboard would cover the other ways to move.
        autoFocus={isWide}
        hint={blocks[0] && `Now at ${blocks[0].position + 1} of ${count}.`}
        error={error}
        kind="number"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={moveToTyped}
      />
      <Button label="Move" onPress={moveToTyped} />
      <Group title="Or by a heading">
        {landmarksFor(page.blocks, ids).map(({ heading, side, index }) => (
          <ListRow
            key={heading.id}
            title={`${side === "above" ? "Above" : "Under"} ${nameOf([heading])}`}
            value={`No. ${index + 1}`}
            trailing={null}
            onPress={() => move(props, index)}
          />
        ))}
      </Group>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: {
    flex: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  hover: { backgroundColor: colors.recessed },
}));
