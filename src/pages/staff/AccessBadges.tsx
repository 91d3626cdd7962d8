import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StaffMember } from "../../api/generated";
import { useLocationList } from "../../api/lists/locations";
import { roleIcons } from "../../components/account/roleIcons";
import { Badge } from "../../components/Badge";
import { WrapRow } from "../../components/WrapRow";

/** A role and its location limit. */
export function AccessBadges({
  role,
  locationIds,
}: Pick<StaffMember, "role" | "locationIds">): ReactElement {
  const { t } = useTranslation();
  return (
    <WrapRow>
      <Badge
        label={t(`roles.${role}`)}
        icon={roleIcons[role]}
        isIconFilled={false}
        tone={role === "security" ? "neutral" : "accent"}
      />
      {locationIds.length > 0 && <LocationLimitBadge locationIds={locationIds} />}
    </WrapRow>
  );
}

function LocationLimitBadge({ locationIds }: { locationIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const locations = useLocationList().currentData;
  const onlyLocation =
    locationIds.length === 1 ? locations?.find(({ id }) => id === locationIds[0]) : undefined;

  return (
    <Badge
      icon={LocationIcon}
      isIconFilled={false}
      label={onlyLocation?.name ?? t("settings.staff.locationCount", { count: locationIds.length })}
    />
  );
}
