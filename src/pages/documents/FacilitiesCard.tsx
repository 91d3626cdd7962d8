import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FacilityRequirements, OwnerType } from "../../api/generated";
import { Card } from "../../components/Card";
import { MultiSelectField } from "../../components/form/SelectField";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import type { Form } from "../../hooks/useForm";
import { type DocumentFormValues, getSelectedFacilityIds } from "./documentForm";
import { NoFacilityCard } from "./NoFacilityCard";

interface FacilitiesCardProps {
  form: Form<DocumentFormValues>;
  ownerType: OwnerType;
  facilities: FacilityRequirements[];
}

/** Says who receives the document, and offers a choice when there are several facilities. */
export function FacilitiesCard({ form, ownerType, facilities }: FacilitiesCardProps): ReactElement {
  const { t } = useTranslation();
  const [firstFacility] = facilities;

  if (!firstFacility) return <NoFacilityCard ownerType={ownerType} />;
  if (facilities.length === 1) {
    return (
      <RowCard
        title={firstFacility.facilityName}
        subtitle={t("documents.upload.onlyFacility")}
        leading={<IconTile icon={Buildings2} />}
      />
    );
  }
  return (
    <Card>
      <MultiSelectField
        {...form.bindField("facilityIds")}
        value={getSelectedFacilityIds(form.values, facilities)}
        label={t("documents.upload.facilities")}
        hint={t("documents.upload.facilitiesHint")}
        icon={Buildings2}
        options={facilities.map(({ facilityId, facilityName }) => ({
          value: facilityId,
          label: facilityName,
        }))}
      />
    </Card>
  );
}
