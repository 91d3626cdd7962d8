import Gps from "iconsax-react-nativejs/dist/esm/Gps";
import GpsSlash from "iconsax-react-nativejs/dist/esm/GpsSlash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Columns } from "../../components/Columns";
import { TextField } from "../../components/form/TextField";
import { Section } from "../../components/Section";
import { PermissionPrompt } from "../../components/states/PermissionPrompt";
import type { Form } from "../../hooks/useForm";
import { type Coordinates, requestDevicePosition } from "../../services/devicePosition";
import { GeofencePreview } from "./GeofencePreview";
import { geofenceSchema, type LocationFormValues } from "./locationForm";

/** The decimal keypads of iOS and of mobile browsers have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
} as const);

/** Six decimals of a degree are about 0.1 m. */
const COORDINATE_DECIMALS = 6;

export function GeofenceSection({ form }: { form: Form<LocationFormValues> }): ReactElement {
  const { t } = useTranslation();
  const [devicePosition, setDevicePosition] = useState<Coordinates | null>(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const geofence = geofenceSchema.isValidSync(form.values)
    ? geofenceSchema.cast(form.values)
    : null;

  async function setCenter({ lat, lng }: Coordinates): Promise<void> {
    await form.setValues({
      ...form.values,
      lat: lat.toFixed(COORDINATE_DECIMALS),
      lng: lng.toFixed(COORDINATE_DECIMALS),
    });
  }

  async function centerOnDevice(): Promise<void> {
    const position = await requestDevicePosition();
    setDevicePosition(position);
    setIsPermissionDenied(position === null);
    if (position) await setCenter(position);
  }

  return (
    <Section title={t("locations.editor.geofence")}>
      <Card>
        <GeofencePreview
          geofence={geofence}
          devicePosition={devicePosition}
          onSelectCenter={setCenter}
        />
        <AppText variant="secondary" color="textSecondary">
          {t("locations.editor.geofenceHint")}
        </AppText>
        <Button
          label={t("locations.editor.usePosition")}
          icon={Gps}
          variant="secondary"
          isCompact
          onPress={centerOnDevice}
        />
        {isPermissionDenied && (
          <PermissionPrompt
            icon={GpsSlash}
            title={t("locations.editor.positionDeniedTitle")}
            message={t("locations.editor.positionDenied")}
          />
        )}
        <Columns>
          <TextField
            {...form.bindField("lat")}
            label={t("locations.editor.latitude")}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
          />
          <TextField
            {...form.bindField("lng")}
            label={t("locations.editor.longitude")}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
          />
        </Columns>
        <TextField
          {...form.bindField("radiusM")}
          label={t("locations.editor.radius")}
          hint={t("locations.editor.radiusHint")}
          inputMode="numeric"
        />
      </Card>
    </Section>
  );
}
