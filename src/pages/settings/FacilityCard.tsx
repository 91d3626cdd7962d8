import { useNavigation } from "@react-navigation/native";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IdentityHeader } from "../../components/account/IdentityHeader";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useFacilityTimezone, useIsUnlimitedAdmin, useMembership } from "../../hooks/useMembership";
import { sizes } from "../../theme/tokens";
import { formatZoneTime } from "../../utils/instants";

const CLOCK_INTERVAL_MS = 10_000;

export function FacilityCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organizationName } = useMembership();
  const timezone = useFacilityTimezone();
  const canEdit = useIsUnlimitedAdmin();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);

  return (
    <Card>
      <IdentityHeader
        leading={<IconTile icon={Buildings2} size={sizes.touchTarget} />}
        name={organizationName}
        detail={formatZoneTime(currentTime, timezone)}
        trailing={
          canEdit && (
            <IconButton
              icon={Edit2}
              label={t("settings.facility.edit")}
              variant="accent"
              onPress={() => navigation.navigate("FacilityEditor")}
            />
          )
        }
      />
      {!canEdit && (
        <AppText variant="secondary" color="textSecondary">
          {t("settings.limitedAdmin")}
        </AppText>
      )}
    </Card>
  );
}
