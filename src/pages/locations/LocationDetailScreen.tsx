import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetLocationQuery } from "../../api/generated";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useIsUnlimitedAdmin } from "../../hooks/useMembership";
import { LocationActiveSwitch } from "./LocationActiveSwitch";
import { ResourceSection } from "./ResourceSection";

export function LocationDetailScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const { locationId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationQuery = useGetLocationQuery({ id: locationId });
  const canEdit = useIsUnlimitedAdmin();
  const { name, radiusM } = locationQuery.currentData ?? {};

  return (
    <ScrollScreen
      title={name ?? t("locations.location")}
      subtitle={radiusM ? t("locations.detail.radius", { radiusM }) : undefined}
      actions={
        canEdit && (
          <IconButton
            icon={Edit2}
            label={t("locations.edit")}
            onPress={() => navigation.navigate("LocationEditor", { locationId })}
          />
        )
      }
      onRefresh={locationQuery.refetch}
    >
      <QueryContent query={locationQuery} skeleton={{ rowCount: 4 }}>
        {(location) => (
          <>
            <RowGroup>
              <Row
                title={t("locations.qrCode.title")}
                subtitle={t("locations.detail.qrCodeHint")}
                leading={<IconTile icon={ScanBarcode} />}
                onPress={() => navigation.navigate("LocationQrCode", { locationId })}
              />
              {canEdit && <LocationActiveSwitch location={location} />}
            </RowGroup>
            <ResourceSection location={location} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
