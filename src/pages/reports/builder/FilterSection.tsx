import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Location, ReportOutcome, VendorSummary } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { MultiSelectField } from "../../../components/form/SelectField";
import { Section } from "../../../components/Section";
import type { Form } from "../../../hooks/useForm";
import type { ReportFormValues } from "./reportForm";

const OUTCOMES: ReportOutcome[] = ["granted", "auto_checked_out", "denied", "alarm", "cancelled"];

interface FilterSectionProps {
  form: Form<ReportFormValues>;
  vendors: VendorSummary[];
  locations: Location[];
}

export function FilterSection({ form, vendors, locations }: FilterSectionProps): ReactElement {
  const { t } = useTranslation();
  // A saved filter can name a location that the admin's location limit no longer includes.
  const unavailableLocations = form.initialValues.locationIds
    .filter((id) => !locations.some((location) => location.id === id))
    .map((id) => ({ id, name: t("reports.builder.unavailableLocation") }));

  return (
    <Section title={t("reports.builder.filters")}>
      <Card>
        <MultiSelectField
          {...form.bindField("vendorIds")}
          icon={Briefcase}
          label={t("reports.builder.vendors")}
          placeholder={t("reports.allVendors")}
          options={vendors.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <MultiSelectField
          {...form.bindField("locationIds")}
          icon={LocationIcon}
          label={t("reports.builder.locations")}
          placeholder={t("reports.allLocations")}
          options={[...locations, ...unavailableLocations].map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
        {form.values.period !== "realtime" && (
          <MultiSelectField
            {...form.bindField("outcomes")}
            icon={SecurityUser}
            label={t("reports.builder.outcomes")}
            placeholder={t("reports.allOutcomes")}
            options={OUTCOMES.map((value) => ({ value, label: t(`reports.outcomes.${value}`) }))}
          />
        )}
      </Card>
    </Section>
  );
}
