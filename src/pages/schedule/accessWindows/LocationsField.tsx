import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Location } from "../../../api/generated";
import { MultiSelectField, SelectField } from "../../../components/form/SelectField";
import type { FieldBinding } from "../../../hooks/useForm";

interface LocationsFieldProps extends FieldBinding<string[]> {
  locations: Location[];
  /** New hours can be saved to several locations; a stored window has exactly one. */
  isMultiple: boolean;
}

export function LocationsField({
  locations,
  isMultiple,
  value: locationIds,
  onChange,
  error,
}: LocationsFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldProps = {
    icon: LocationIcon,
    options: locations.map(({ id, name }) => ({ value: id, label: name })),
    hint: locations.length === 0 ? t("schedule.accessWindows.noLocations") : undefined,
    error,
  };

  return isMultiple ? (
    <MultiSelectField
      {...fieldProps}
      label={t("schedule.accessWindows.locations")}
      placeholder={t("schedule.accessWindows.locationsPlaceholder")}
      value={locationIds}
      onChange={onChange}
    />
  ) : (
    <SelectField
      {...fieldProps}
      label={t("schedule.accessWindows.location")}
      value={locationIds[0] ?? ""}
      onChange={(locationId) => onChange([locationId])}
    />
  );
}
