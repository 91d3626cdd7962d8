import Logout from "iconsax-react-nativejs/dist/esm/Logout";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import { type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { spacing } from "../../theme/tokens";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { AutoCheckOutContext } from "./AutoCheckOutContext";
import { LocationDisclosureSheet } from "./LocationDisclosureSheet";

/** Says whether this device checks the employee out, and if not, how to make it do so. */
export function CheckOutModeLine(): ReactElement {
  const { t } = useTranslation();
  const { status } = useContext(AutoCheckOutContext);
  const sheet = useDisclosure();
  const isAutomatic = status === "active";

  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <AppIcon icon={isAutomatic ? ShieldTick : Logout} color="textSecondary" size={16} />
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {t(isAutomatic ? "device.automatic" : "device.manual")}
        </AppText>
      </View>
      {!isAutomatic && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t(`device.manualReasons.${status}`)}
        </AppText>
      )}
      {status === "undetermined" && (
        <Button label={t("device.turnOn")} variant="text" isCompact onPress={sheet.open} />
      )}
      {(status === "denied" || status === "approximate") && Platform.OS !== "web" && (
        <Button
          label={t("common.openSettings")}
          variant="text"
          isCompact
          onPress={() => Linking.openSettings()}
        />
      )}
      <LocationDisclosureSheet control={sheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 2, paddingHorizontal: spacing.small },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
