import { useNavigation } from "@react-navigation/native";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Employee, Vendor } from "../../api/generated";
import { useVendorExpiringDocumentList } from "../../api/lists/reviews";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { VendorEmployeeRow } from "./VendorEmployeeRow";

const PREVIEW_ROW_COUNT = 4;

interface EmployeeSectionProps {
  vendor: Vendor;
  employees: Employee[];
}

export function EmployeeSection({ vendor, employees }: EmployeeSectionProps): ReactElement {
  const { id: vendorId, employeeCount } = vendor;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiringDocuments = useVendorExpiringDocumentList(vendorId).currentData;
  const seeAllAction = {
    label: t("approvals.vendor.seeAll", { employeeCount }),
    onPress: (): void => navigation.navigate("VendorEmployees", { vendorId }),
  };

  return (
    <Section
      title={t("approvals.vendor.employees")}
      action={employeeCount > PREVIEW_ROW_COUNT ? seeAllAction : undefined}
    >
      <RowGroup>
        {employees.slice(0, PREVIEW_ROW_COUNT).map((employee) => (
          <VendorEmployeeRow
            key={employee.id}
            employee={employee}
            expiringDocuments={expiringDocuments}
          />
        ))}
        {employees.length === 0 && (
          <Row
            title={t("approvals.vendor.noEmployeesTitle")}
            subtitle={t("approvals.vendor.noEmployeesMessage")}
            leading={<IconTile icon={Profile2User} tone="neutral" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
