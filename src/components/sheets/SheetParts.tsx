import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

const OPEN_INDEX = 0;

interface SheetBackdropProps extends BottomSheetBackdropProps {
  /** When given, a press calls it instead of closing the sheet. */
  onPress?: () => void;
}

export function SheetBackdrop(props: SheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={props.onPress ? OPEN_INDEX : "close"}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.closeSheetHint")}
    />
  );
}

/** Keeps VoiceOver from reading the screen behind the sheet. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: spacing.gap,
    borderRadius: radius.round,
  },
});
