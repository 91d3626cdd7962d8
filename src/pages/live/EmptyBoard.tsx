import { useNavigation } from "@react-navigation/native";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLocationList } from "../../api/lists/locations";
import { EmptyState } from "../../components/states/EmptyState";
import { useMembership } from "../../hooks/useMembership";

/** `locationId` is the board's location filter. */
export function EmptyBoard({ locationId }: { locationId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const [firstLocation, ...otherLocations] = (useLocationList().currentData ?? []).filter(
    ({ id, active }) => active && (locationId === undefined || id === locationId),
  );
  const printAction = firstLocation && {
    label: t("live.printQrCode"),
    onPress: (): void =>
      otherLocations.length === 0
        ? navigation.navigate("LocationQrCode", { locationId: firstLocation.id })
        : navigation.navigate("Locations"),
  };

  return (
    <EmptyState
      icon={Profile2User}
      title={locationId ? t("live.emptyLocationTitle") : t("live.emptyTitle")}
      message={t("live.emptyMessage")}
      action={role === "admin" ? printAction : undefined}
    />
  );
}
