import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { Visit } from "../../api/generated";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FadeInView } from "../../components/FadeInView";
import { useTheme } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { OtherOpenVisits } from "./OtherOpenVisits";
import { PassCard } from "./PassCard";
import { STATUS_MAX_WIDTH } from "./StatusLayout";

const MAX_ICON_SIZE = 68;

export function PassView({ visit, banner }: { visit: Visit; banner: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const iconSize = Math.min(useWindowDimensions().height * 0.08, MAX_ICON_SIZE);

  return (
    <LinearGradient colors={[colors.successFill, colors.successFillDark]} style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <FadeInView style={styles.column}>
            {banner}
            <View aria-live="polite" style={styles.summary}>
              <AppIcon icon={TickCircle} color="onFill" size={iconSize} isFilled />
              <AppText
                role="heading"
                variant="title"
                color="onFill"
                isCentered
                style={styles.title}
              >
                {t("checkIn.granted")}
              </AppText>
              <AppText variant="rowTitle" color="onFill" isCentered>
                {joinDetails(visit.facilityName, visit.locationName)}
              </AppText>
            </View>
            <PassCard visit={visit} />
            <OtherOpenVisits facilityId={visit.facilityId} />
          </FadeInView>
        </ScrollView>
        <View style={styles.footer}>
          <Button
            label={t("common.done")}
            variant="translucent"
            onPress={() => navigation.goBack()}
            style={styles.column}
          />
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.gutter },
  column: { alignSelf: "center", width: "100%", maxWidth: STATUS_MAX_WIDTH, gap: spacing.gap },
  summary: { alignItems: "center", gap: 6, marginBottom: spacing.gap },
  title: { fontSize: 32, lineHeight: 40 },
  footer: { padding: spacing.gutter, paddingTop: spacing.gap },
});
