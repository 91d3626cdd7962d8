import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Location } from "../../../api/generated";
import type { ButtonAction } from "../../../components/Button";
import { resourceIcons } from "../../../components/resourceIcons";
import { EmptyState } from "../../../components/states/EmptyState";
import { useIsUnlimitedAdmin } from "../../../hooks/useMembership";

export function NoResourcesState({ location }: { location: Location | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useIsUnlimitedAdmin();
  const action: ButtonAction = location
    ? {
        label: t("schedule.bookings.addResource"),
        onPress: () => navigation.navigate("LocationDetail", { locationId: location.id }),
      }
    : { label: t("locations.add"), onPress: () => navigation.navigate("LocationEditor") };

  return (
    <EmptyState
      icon={resourceIcons.dock}
      title={t("schedule.bookings.emptyTitle")}
      message={
        canEdit ? t("schedule.bookings.emptyMessage") : t("schedule.bookings.emptyMessageLimited")
      }
      action={canEdit ? action : undefined}
    />
  );
}
