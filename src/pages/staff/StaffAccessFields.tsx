import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FacilityRole, Location } from "../../api/generated";
import { Card } from "../../components/Card";
import { MultiChipField } from "../../components/form/ChipField";
import { FieldFrame } from "../../components/form/FieldFrame";
import { OptionList } from "../../components/form/OptionList";
import { SwitchRow } from "../../components/form/SwitchRow";
import type { Form } from "../../hooks/useForm";
import { spacing } from "../../theme/tokens";
import type { StaffAccessValues } from "./staffAccessForm";

const FACILITY_ROLES: FacilityRole[] = ["security", "admin"];

interface StaffAccessFieldsProps {
  form: Pick<Form<StaffAccessValues>, "bindField" | "values">;
  locations: Location[];
}

export function StaffAccessFields({ form, locations }: StaffAccessFieldsProps): ReactElement {
  const { t } = useTranslation();
  const roleField = form.bindField("role");

  return (
    <>
      <Card>
        <FieldFrame label={t("settings.staff.role")}>
          <OptionList
            options={FACILITY_ROLES.map((role) => ({
              value: role,
              label: t(`roles.${role}`),
              description: t(`settings.staff.roleHints.${role}`),
            }))}
            selectedValues={[roleField.value]}
            onSelect={roleField.onChange}
          />
        </FieldFrame>
      </Card>
      <Card style={styles.locationCard}>
        <SwitchRow
          {...form.bindField("hasAllLocations")}
          label={t("settings.staff.allLocations")}
          hint={t("settings.staff.allLocationsHint")}
        />
        {!form.values.hasAllLocations && (
          <View style={styles.locationField}>
            <MultiChipField
              {...form.bindField("locationIds")}
              label={t("settings.staff.locations")}
              hint={
                locations.length > 0 ? t("settings.staff.locationsHint") : t("locations.emptyTitle")
              }
              options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  locationCard: { gap: spacing.tight, paddingVertical: spacing.tight },
  locationField: { paddingBottom: spacing.medium },
});
