import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";

export interface FieldLabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's visible label above it, and its error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldLabelProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.small },
});
