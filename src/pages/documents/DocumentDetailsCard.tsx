import DollarCircle from "iconsax-react-nativejs/dist/esm/DollarCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FacilityRequirements, OwnerType } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { documentIcons } from "../../components/documents/documentIcons";
import { DateTimeField } from "../../components/form/DateTimeField";
import { SelectField } from "../../components/form/SelectField";
import { TextField } from "../../components/form/TextField";
import type { Form } from "../../hooks/useForm";
import { i18n } from "../../i18n/i18n";
import { formatAmount, parseAmount } from "../../utils/amounts";
import { getToday } from "../../utils/calendarDates";
import { isInsuranceType, isLiabilityType, OWNER_DOCUMENT_TYPES } from "../../utils/documentTypes";
import { type DocumentFormValues, getSelectedFacilityIds } from "./documentForm";

interface DocumentDetailsCardProps {
  form: Form<DocumentFormValues>;
  ownerType: OwnerType;
  facilities: FacilityRequirements[];
}

export function DocumentDetailsCard({
  form,
  ownerType,
  facilities,
}: DocumentDetailsCardProps): ReactElement {
  const { t } = useTranslation();
  const { type, expiresOn } = form.values;
  const requirements = facilities.flatMap((facility) => facility.requirements);
  const types = new Set([
    ...OWNER_DOCUMENT_TYPES[ownerType],
    ...requirements.map((requirement) => requirement.type),
    type,
  ]);

  return (
    <Card>
      <SelectField
        {...form.bindField("type")}
        label={t("documents.upload.type")}
        icon={documentIcons[type]}
        options={[...types].map((value) => ({ value, label: t(`documentTypes.${value}`) }))}
      />
      <DateTimeField
        {...form.bindField("issuedOn")}
        mode="date"
        label={t(
          isInsuranceType(type) ? "documents.upload.coverageStarts" : "documents.dates.issued",
        )}
        placeholder={t("documents.upload.optional")}
        isClearable
      />
      <DateTimeField
        {...form.bindField("expiresOn")}
        mode="date"
        label={t("documents.dates.expires")}
        placeholder={t(
          type === "general_liability" ? "documents.upload.pickDate" : "documents.upload.optional",
        )}
        isClearable
      />
      {expiresOn !== "" && expiresOn < getToday() && (
        <Banner
          tone="warning"
          title={t("documents.upload.expiredTitle")}
          message={t("documents.upload.expiredMessage")}
        />
      )}
      {isLiabilityType(type) && (
        <TextField
          {...form.bindField("eachOccurrenceAmount")}
          label={t("documents.upload.amount")}
          hint={getAmountHint(form.values, facilities)}
          placeholder={t("documents.upload.optional")}
          icon={DollarCircle}
          inputMode="decimal"
          maxLength={30}
        />
      )}
    </Card>
  );
}

/** Names a selected facility whose minimum the amount does not reach, if there is one. */
function getAmountHint(values: DocumentFormValues, facilities: FacilityRequirements[]): string {
  const amount = parseAmount(values.eachOccurrenceAmount) ?? 0;
  const selectedIds = getSelectedFacilityIds(values, facilities);

  for (const { facilityId, facilityName, minimumLiabilityAmount: minimum } of facilities) {
    if (minimum && amount < minimum && selectedIds.includes(facilityId)) {
      return i18n.t("documents.upload.belowMinimum", {
        facilityName,
        amount: formatAmount(minimum),
      });
    }
  }
  return amount
    ? i18n.t("documents.detail.amount", { amount: formatAmount(amount) })
    : i18n.t("documents.upload.amountHint");
}
