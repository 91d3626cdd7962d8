import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { FadeInView } from "../../components/FadeInView";
import { Logo } from "../../components/Logo";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { spacing } from "../../theme/tokens";

interface SignInLayoutProps {
  title: string;
  intro: string;
  children: ReactNode;
}

export function SignInLayout({ title, intro, children }: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <ScrollScreen>
      <FadeInView style={[styles.column, { paddingTop: height * 0.12 }]}>
        <View style={styles.brand}>
          <Logo size={72} />
          <View style={styles.brandText}>
            <AppText variant="display" allowFontScaling={false} style={styles.appName}>
              {t("common.appName")}
            </AppText>
            <AppText variant="label" color="accentText" style={styles.tagline}>
              {t("signIn.tagline")}
            </AppText>
          </View>
        </View>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{intro}</AppText>
        </View>
        {children}
      </FadeInView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 440, alignSelf: "center", gap: spacing.gap },
  brand: { flexDirection: "row", alignItems: "center", gap: 14 },
  brandText: { flex: 1 },
  appName: { fontSize: 34, lineHeight: 40 },
  tagline: { letterSpacing: 1.4 },
  heading: { gap: spacing.small, marginTop: spacing.gutter, marginBottom: spacing.medium },
});
