import { useNavigation } from "@react-navigation/native";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SetupProgress } from "../../../api/generated";
import { SetupChecklist } from "../../../components/SetupChecklist";

const STEPS = [
  { name: "hasLocation", icon: LocationIcon, screenName: "LocationEditor" },
  { name: "hasVendor", icon: Briefcase, screenName: "InviteVendor" },
  { name: "hasSecurityOfficer", icon: SecurityUser, screenName: "InviteStaff" },
  { name: "hasAccessWindow", icon: Calendar, screenName: "AccessWindowEditor" },
] as const;

export function FacilitySetup({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCount = STEPS.filter(({ name }) => !progress[name]).length;

  return (
    <SetupChecklist
      title={t("live.setup.title")}
      subtitle={t("live.setup.remainingSteps", { count: remainingCount })}
      steps={STEPS.map(({ name, icon, screenName }) => ({
        icon,
        title: t(`live.setup.${name}.title`),
        subtitle: progress[name] ? t("common.done") : t(`live.setup.${name}.hint`),
        isDone: progress[name],
        onPress: () => navigation.navigate(screenName),
      }))}
    />
  );
}
