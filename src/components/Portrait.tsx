import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useAuthorizedImageSource } from "../hooks/useAuthorizedImageSource";
import { useTheme } from "../theme/theme";
import { sizes } from "../theme/tokens";
import { getInitials } from "../utils/text";
import { AppText } from "./AppText";

const MAX_THUMBNAIL_SIZE = 64;

interface PortraitProps {
  name: string;
  /** Without one, and until the image has loaded, the initials are shown. */
  portraitId?: string | null;
  /** The diameter. Pass `style` as well for another shape. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Portrait({
  name,
  portraitId,
  size = sizes.touchTarget,
  style,
}: PortraitProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isThumbnail = size <= MAX_THUMBNAIL_SIZE;
  const source = useAuthorizedImageSource(
    `/portraits/${portraitId}?size=${isThumbnail ? "thumbnail" : "full"}`,
  );
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.accentTint,
  };

  return (
    <View aria-hidden={isThumbnail} style={[styles.frame, frameStyle, style]}>
      <AppText
        aria-hidden
        variant="name"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {portraitId && (
        <Image
          source={source}
          recyclingKey={portraitId}
          cachePolicy="memory-disk"
          accessibilityLabel={t("common.portraitOf", { name })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
