import type { StaticScreenProps } from "@react-navigation/native";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetVendorQuery } from "../../api/generated";
import { useEmployeeList } from "../../api/lists/employees";
import { useVendorExpiringDocumentList } from "../../api/lists/reviews";
import { SearchField } from "../../components/form/SearchField";
import { RowGroup } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { VendorEmployeeRow } from "./VendorEmployeeRow";

export function VendorEmployeesScreen({
  route,
}: StaticScreenProps<{ vendorId: string }>): ReactElement {
  const { vendorId } = route.params;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const vendor = useGetVendorQuery({ id: vendorId }).currentData;
  const employeeList = useEmployeeList({ vendorId, search, isDisabled: "false" });
  const expiringDocuments = useVendorExpiringDocumentList(vendorId).currentData;

  return (
    <ListScreen
      title={t("approvals.vendor.employees")}
      subtitle={vendor?.name}
      list={employeeList}
      listHeader={
        <SearchField
          label={t("approvals.vendor.searchEmployees")}
          value={searchText}
          onChange={setSearchText}
        />
      }
      renderItem={(employee) => (
        <RowGroup>
          <VendorEmployeeRow employee={employee} expiringDocuments={expiringDocuments} />
        </RowGroup>
      )}
      emptyState={
        search ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon={Profile2User}
            title={t("approvals.vendor.noEmployeesTitle")}
            message={t("approvals.vendor.noEmployeesMessage")}
          />
        )
      }
    />
  );
}
