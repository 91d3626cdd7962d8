import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Location, ResourceKind } from "../../api/generated";
import { useLocationList } from "../../api/lists/locations";
import { Badge } from "../../components/Badge";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { useIsUnlimitedAdmin } from "../../hooks/useMembership";
import { joinDetails } from "../../utils/text";

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationList = useLocationList();
  const canEdit = useIsUnlimitedAdmin();
  const addAction = {
    label: t("locations.add"),
    onPress: (): void => navigation.navigate("LocationEditor"),
  };

  return (
    <ListScreen
      title={t("locations.title")}
      subtitle={t("locations.subtitle")}
      actions={canEdit && <IconButton icon={Add} variant="primary" {...addAction} />}
      list={locationList}
      skeleton={{ rowCount: 3 }}
      renderItem={(location) => <LocationRow location={location} />}
      emptyState={
        <EmptyState
          icon={LocationIcon}
          title={t("locations.emptyTitle")}
          message={t("locations.emptyMessage")}
          action={canEdit ? addAction : undefined}
        />
      }
    />
  );
}

function LocationRow({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function formatResourceCount(kind: ResourceKind): string | null {
    const count = location.resources.filter(
      (resource) => resource.kind === kind && resource.active,
    ).length;
    return count > 0 ? t(`locations.${kind}Count`, { count }) : null;
  }

  return (
    <RowCard
      title={location.name}
      subtitle={
        joinDetails(formatResourceCount("dock"), formatResourceCount("elevator")) ||
        t("locations.detail.noResourcesTitle")
      }
      leading={<IconTile icon={LocationIcon} tone={location.active ? "accent" : "neutral"} />}
      trailing={!location.active && <Badge label={t("locations.inactive")} />}
      onPress={() => navigation.navigate("LocationDetail", { locationId: location.id })}
    />
  );
}
