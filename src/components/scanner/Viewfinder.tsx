import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";

const MAX_SIZE = 340;
/** The top left corner in a 100 × 100 view box, with a radius of 12. */
const CORNER_PATH = "M1 24V12A11 11 0 0 1 12 1H24";
const CORNER_ROTATIONS = [0, 90, 180, 270];

/** Marks where to hold the code, and dims the rest of the screen. */
export function Viewfinder(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.7, height * 0.34, MAX_SIZE);
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.12,
    boxShadow: `0 0 0 ${Math.max(width, height)}px ${colors.scrim}`,
  };

  return (
    <View style={styles.container}>
      <View aria-hidden style={frameStyle}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {CORNER_ROTATIONS.map((rotation) => (
            <Path
              key={rotation}
              d={CORNER_PATH}
              transform={`rotate(${rotation} 50 50)`}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText variant="name" isCentered maxFontSizeMultiplier={1.4}>
          {t("checkIn.scanner.hintTitle")}
        </AppText>
        <AppText isCentered maxFontSizeMultiplier={1.4}>
          {t("checkIn.scanner.hintMessage")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  hint: {
    position: "absolute",
    bottom: "100%",
    width: "100%",
    gap: spacing.tight,
    paddingBottom: spacing.large,
  },
});
