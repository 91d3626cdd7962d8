import { useNavigation } from "@react-navigation/native";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { SetupProgress } from "../../../api/generated";
import { AppIcon } from "../../../components/AppIcon";
import { Card } from "../../../components/Card";
import { ProgressRing } from "../../../components/ProgressRing";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { StatusRow } from "../../../components/StatusRow";
import { spacing } from "../../../theme/tokens";

const STEPS = [
  { name: "hasLocation", icon: LocationIcon, screenName: "LocationEditor" },
  { name: "hasVendor", icon: Briefcase, screenName: "InviteVendor" },
  { name: "hasSecurityOfficer", icon: SecurityUser, screenName: "Staff" },
  { name: "hasAccessWindow", icon: Calendar, screenName: "AccessWindowEditor" },
] as const;

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completedCount = STEPS.filter(({ name }) => progress[name]).length;

  return (
    <Card style={styles.card}>
      <Row
        title={t("live.setup.title")}
        subtitle={t("live.setup.remainingSteps", { count: STEPS.length - completedCount })}
        leading={
          <ProgressRing completedCount={completedCount} totalCount={STEPS.length} size={58} />
        }
      />
      <RowGroup isPlain>
        {STEPS.map(({ name, icon, screenName }) =>
          progress[name] ? (
            <StatusRow
              key={name}
              tone="success"
              title={t(`live.setup.${name}.title`)}
              subtitle={t("common.done")}
            />
          ) : (
            <Row
              key={name}
              title={t(`live.setup.${name}.title`)}
              subtitle={t(`live.setup.${name}.hint`)}
              leading={<AppIcon icon={icon} color="accentText" size={22} />}
              onPress={() => navigation.navigate(screenName)}
            />
          ),
        )}
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.tight },
});
