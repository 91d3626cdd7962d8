import { useNavigation } from "@react-navigation/native";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { roleIcons } from "../../components/account/roleIcons";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Section } from "../../components/Section";
import { Touchable } from "../../components/Touchable";
import { sizes, spacing } from "../../theme/tokens";

const CHOICES = [
  { textKey: "facility", icon: roleIcons.admin, screenName: "CreateFacility" },
  { textKey: "vendor", icon: roleIcons.vendor_admin, screenName: "CreateVendor" },
  { textKey: "employee", icon: roleIcons.employee, screenName: "JoinVendor" },
] as const;

export function RoleChoices({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={title}>
      {CHOICES.map(({ textKey, icon, screenName }) => (
        <Touchable key={screenName} onPress={() => navigation.navigate(screenName)}>
          <Card style={styles.card}>
            <IconTile icon={icon} size={sizes.button} />
            <View style={styles.text}>
              <AppText variant="label" color="accentText">
                {t(`account.onboarding.${textKey}.audience`)}
              </AppText>
              <AppText variant="name">{t(`account.onboarding.${textKey}.title`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`account.onboarding.${textKey}.description`)}
              </AppText>
            </View>
            <AppIcon icon={ArrowRight2} color="textSecondary" size={16} />
          </Card>
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
  text: { flex: 1, gap: 2 },
});
