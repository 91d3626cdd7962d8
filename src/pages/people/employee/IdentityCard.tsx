import { useNavigation } from "@react-navigation/native";
import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Employee } from "../../../api/generated";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmployeeStatusBadge } from "../../../components/employees/EmployeeStatusBadge";
import { Portrait } from "../../../components/Portrait";
import { Touchable } from "../../../components/Touchable";
import { WrapRow } from "../../../components/WrapRow";
import { useTheme } from "../../../theme/theme";
import { radius, spacing } from "../../../theme/tokens";

/** The portrait, which opens its capture screen, beside the name and status. */
export function IdentityCard({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id: employeeId, fullName, groupName, portraitId, status } = employee;
  const openCapture = (): void => navigation.navigate("PortraitCapture", { employeeId });

  return (
    <Card>
      <View style={styles.identity}>
        <Touchable aria-label={t("people.changePortrait")} onPress={openCapture}>
          <Portrait name={fullName} portraitId={portraitId} size={104} />
          <View
            style={[
              styles.cameraBadge,
              { backgroundColor: colors.primary, borderColor: colors.surface },
            ]}
          >
            <AppIcon icon={Camera} color="onPrimary" size={16} isFilled />
          </View>
        </Touchable>
        <View style={styles.text}>
          <AppText variant="name" numberOfLines={4}>
            {fullName}
          </AppText>
          <AppText color="textSecondary">{groupName ?? t("people.noGroup")}</AppText>
          <WrapRow style={styles.status}>
            <EmployeeStatusBadge status={status} />
          </WrapRow>
        </View>
      </View>
      {!portraitId && (
        <Button icon={Camera} label={t("people.addPortrait")} onPress={openCapture} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.card },
  cameraBadge: {
    position: "absolute",
    right: -3,
    bottom: -3,
    padding: 7,
    borderWidth: 3,
    borderRadius: radius.round,
  },
  text: { flex: 1 },
  status: { marginTop: spacing.small },
});
