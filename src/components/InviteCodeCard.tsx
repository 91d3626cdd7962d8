import { setStringAsync } from "expo-clipboard";
import Copy from "iconsax-react-nativejs/dist/esm/Copy";
import Export from "iconsax-react-nativejs/dist/esm/Export";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../hooks/useIsNarrowLayout";
import { shareText } from "../services/textSharing";
import { showSuccessToast } from "../services/toast";
import { spacing } from "../theme/tokens";
import { formatInviteCode } from "../utils/formatInviteCode";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconButton } from "./IconButton";

interface InviteCodeCardProps {
  inviteCode: string;
  hint: string;
  buildShareMessage: (formattedCode: string) => string;
}

export function InviteCodeCard({
  inviteCode,
  hint,
  buildShareMessage,
}: InviteCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const formattedCode = formatInviteCode(inviteCode);

  async function copyCode(): Promise<void> {
    await setStringAsync(formattedCode);
    showSuccessToast(t("common.copied"));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText selectable variant={isNarrow ? "button" : "name"} style={styles.code}>
          {formattedCode}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <IconButton icon={Copy} label={t("common.copy")} variant="accent" onPress={copyCode} />
      <IconButton
        icon={Export}
        label={t("common.share")}
        variant="accent"
        onPress={() => shareText(buildShareMessage(formattedCode))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  text: { flex: 1 },
  code: { letterSpacing: 0.6 },
});
