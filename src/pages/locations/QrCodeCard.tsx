import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { Location } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Logo } from "../../components/Logo";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useMembership } from "../../hooks/useMembership";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

const QR_CODE_SIZE = 192;
const WIDE_QR_CODE_SIZE = 300;

export function QrCodeCard({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { organizationName } = useMembership();
  const isWideLayout = useIsWideLayout();

  return (
    <Card style={styles.card}>
      <Logo size={44} />
      <View>
        <AppText variant="name" isCentered>
          {location.name}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {organizationName}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("locations.qrCode.image", { name: location.name })}
        style={[styles.codeFrame, { borderColor: colors.accent }]}
      >
        <QRCode value={location.qrToken} size={isWideLayout ? WIDE_QR_CODE_SIZE : QR_CODE_SIZE} />
      </View>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t("locations.qrCode.hint")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.large },
  // Scanners need a light margin around the code, in the dark theme too.
  codeFrame: { padding: 24, borderWidth: 3, borderRadius: radius.sheet, backgroundColor: "white" },
});
