import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

const MAX_LARGE_TITLE_LENGTHS = { narrow: 10, regular: 15 };

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown on the first screen of a stack, where there is no back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  const maxLargeTitleLength = MAX_LARGE_TITLE_LENGTHS[useIsNarrowLayout() ? "narrow" : "regular"];

  return (
    <View style={styles.header}>
      {isFirstScreen ? (
        leading
      ) : (
        <IconButton
          icon={ArrowLeft2}
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={title.length > maxLargeTitleLength ? "name" : "title"}
          color="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 78,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    paddingBottom: spacing.medium,
  },
  titles: { flex: 1 },
});
