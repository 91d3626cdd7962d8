import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Employee } from "../../../api/generated";
import { Banner } from "../../../components/Banner";

interface NameChangeWarningProps {
  employee: Employee;
  /** The name as currently typed. */
  fullName: string;
}

/** Shown while saving `fullName` would cancel an approval. */
export function NameChangeWarning({
  employee,
  fullName,
}: NameChangeWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const facilityNames = (employee.facilities ?? [])
    .filter(({ status }) => status !== "pending")
    .map(({ name }) => name);
  if (facilityNames.length === 0 || fullName.trim() === employee.fullName) return null;

  return (
    <Banner
      tone="warning"
      title={t("people.editor.nameWarningTitle")}
      message={t("people.editor.nameWarningMessage", { facilityNames: facilityNames.join(", ") })}
    />
  );
}
