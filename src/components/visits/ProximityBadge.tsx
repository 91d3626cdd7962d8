import Location from "iconsax-react-nativejs/dist/esm/Location";
import LocationCross from "iconsax-react-nativejs/dist/esm/LocationCross";
import LocationSlash from "iconsax-react-nativejs/dist/esm/LocationSlash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Proximity } from "../../api/generated";
import { Badge, type BadgeProps } from "../Badge";

const PROXIMITY_APPEARANCES: Record<Proximity, Omit<BadgeProps, "label">> = {
  inside: { tone: "neutral", icon: Location },
  outside: { tone: "warning", icon: LocationCross },
  unknown: { tone: "neutral", icon: LocationSlash },
};

export function ProximityBadge({ proximity }: { proximity: Proximity }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...PROXIMITY_APPEARANCES[proximity]} label={t(`access.proximity.${proximity}`)} />;
}
