import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { ActionButton } from "@/src/components/common/ActionButton";
import { InlineError } from "@/src/components/add/InlineError";
import { Panel } from "@/src/components/common/Panel";
import { radius, space, useAppTheme } from "@/src/components/theme";

interface Props {
  field: TextInputProps & { label: string };
  error: string | null;
  busy: boolean;
  onSave: () => void;
  children?: ReactNode;
}

/** One field with its error and Save right below it, so that the keyboard hides none of them. */
export function SaveForm({ field, error, busy, onSave, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Panel style={styles.form}>
      <TextInput
        mode="outlined"
        aria-label={field.label}
        returnKeyType="done"
        readOnly={busy}
        onSubmitEditing={onSave}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...field}
      />
      <InlineError message={error} />
      <ActionButton mode="contained" accessibilityLabel="Save" disabled={busy} onPress={onSave}>
        {busy ? "Saving…" : "Save"}
      </ActionButton>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.m, padding: space.l },
  outline: { borderRadius: radius.card },
});
