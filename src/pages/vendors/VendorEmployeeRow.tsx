import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Employee, ExpiringDocument } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { EmployeeStatusBadge } from "../../components/employees/EmployeeStatusBadge";
import { Portrait } from "../../components/Portrait";
import { Row } from "../../components/Row";

interface VendorEmployeeRowProps {
  employee: Employee;
  /** Of the whole vendor, soonest first. */
  expiringDocuments: ExpiringDocument[] | undefined;
}

export function VendorEmployeeRow({
  employee,
  expiringDocuments,
}: VendorEmployeeRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Row
      title={employee.fullName}
      subtitle={employee.groupName}
      leading={<Portrait name={employee.fullName} portraitId={employee.portraitId} />}
      trailing={<EmployeeBadge employee={employee} expiringDocuments={expiringDocuments} />}
      onPress={() =>
        navigation.navigate("EmployeeReview", { employeeId: employee.id, afterDecision: "back" })
      }
    />
  );
}

function EmployeeBadge({ employee, expiringDocuments }: VendorEmployeeRowProps): ReactElement {
  const { t } = useTranslation();
  const document = expiringDocuments?.find(({ ownerId }) => ownerId === employee.id);

  if (employee.status === "pending")
    return <Badge label={t("approvals.vendor.review")} tone="accent" />;
  if (employee.status !== "approved" || !document)
    return <EmployeeStatusBadge status={employee.status} />;

  const timeLeft = t("approvals.expiring.daysLeft", { count: document.daysLeft });
  const label =
    document.type === "photo_id" ? t("approvals.vendor.expiringId", { timeLeft }) : timeLeft;
  return <Badge label={label} tone="warning" />;
}
