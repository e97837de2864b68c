import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { ErrorText } from "../feedback/ErrorText";

export interface FieldProps {
  label: string;
  /** Shown beneath the control while there is no errorMessage. */
  hint?: string;
  errorMessage?: string;
}

export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingBottom: spacing.xs },
});
