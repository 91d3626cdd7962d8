import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import Flash from "iconsax-react-nativejs/dist/esm/Flash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { useServices } from "../../hooks/useServices";
import { darkTheme, ThemeContext } from "../../theme/theme";
import { sizes, spacing } from "../../theme/tokens";
import { OpenVisitView } from "./OpenVisitView";
import { ScanStatus } from "./ScanStatus";
import { useScanSession } from "./useScanSession";

const FOOTER_HEIGHT = 150;

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { Scanner } = useServices();
  const { scanState, handleDetection, submitScan, resetScan } = useScanSession();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (scanState.status === "conflict") {
    return (
      <OpenVisitView visit={scanState.openVisit} onClosed={() => submitScan(scanState.qrToken)} />
    );
  }

  return (
    <ThemeContext value={darkTheme}>
      <SafeAreaView style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        <View style={styles.header}>
          <IconButton
            icon={ArrowLeft2}
            variant="translucent"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
          />
          <AppText role="heading" variant="button" isCentered style={styles.title}>
            {t("checkIn.scanner.title")}
          </AppText>
          <IconButton
            icon={Flash}
            variant={isTorchOn ? "primary" : "translucent"}
            label={t(isTorchOn ? "checkIn.scanner.turnTorchOff" : "checkIn.scanner.turnTorchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        {isFocused && <Scanner isTorchOn={isTorchOn} onScan={handleDetection} />}
        <View style={styles.footer}>
          <ScanStatus scanState={scanState} onRetry={resetScan} />
        </View>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "space-between",
    gap: spacing.gap,
    padding: spacing.gutter,
    overflow: "hidden",
    backgroundColor: darkTheme.colors.background,
  },
  header: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    // Balances the footer, so that the viewfinder is at the center of the camera's picture.
    marginBottom: FOOTER_HEIGHT - sizes.touchTarget,
  },
  title: { flex: 1 },
  footer: {
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    minHeight: FOOTER_HEIGHT,
  },
});
