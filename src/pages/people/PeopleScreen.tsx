import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { EmployeeStatus } from "../../api/generated";
import { useEmployeeList } from "../../api/lists/employees";
import { EmployeeStatusBadge } from "../../components/employees/EmployeeStatusBadge";
import { FilterChips } from "../../components/FilterChips";
import { SearchField } from "../../components/form/SearchField";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Portrait } from "../../components/Portrait";
import { RowCard } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useOwnVendorQuery } from "../../hooks/useOwnVendorQuery";
import { GroupFilter } from "./GroupFilter";
import { PeopleMenu } from "./PeopleMenu";

const STATUS_FILTERS: EmployeeStatus[] = ["approved", "pending", "rejected", "invited", "disabled"];

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState<EmployeeStatus>();
  const [groupId, setGroupId] = useState<string>();
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const employeeList = useEmployeeList({ search, status, groupId });
  const vendor = useOwnVendorQuery().currentData;

  const isFiltered = Boolean(search || status || groupId);
  const hasNoEmployees = !isFiltered && employeeList.currentData?.length === 0;
  const enrollAction = {
    label: t("people.enroll"),
    onPress: (): void => navigation.navigate("EmployeeEditor"),
  };

  return (
    <ListScreen
      title={t("people.title")}
      subtitle={vendor && t("people.employeeCount", { count: vendor.employeeCount })}
      actions={
        <>
          <PeopleMenu />
          <IconButton icon={Add} variant="primary" {...enrollAction} />
        </>
      }
      list={employeeList}
      listHeader={
        !hasNoEmployees && (
          <>
            <SearchField label={t("people.search")} value={searchText} onChange={setSearchText} />
            <FilterChips
              label={t("people.statusFilter")}
              options={[
                { value: undefined, label: t("people.allStatuses") },
                ...STATUS_FILTERS.map((value) => ({ value, label: t(`people.statuses.${value}`) })),
              ]}
              value={status}
              onChange={setStatus}
            />
            <GroupFilter value={groupId} onChange={setGroupId} />
          </>
        )
      }
      renderItem={(employee) => (
        <RowCard
          title={employee.fullName}
          subtitle={employee.portraitId ? employee.groupName : t("people.portraitMissing")}
          leading={<Portrait name={employee.fullName} portraitId={employee.portraitId} />}
          trailing={<EmployeeStatusBadge status={employee.status} />}
          hasChevron={false}
          onPress={() => navigation.navigate("EmployeeDetail", { employeeId: employee.id })}
        />
      )}
      emptyState={
        isFiltered ? (
          <NoResultsState />
        ) : (
          <>
            <EmptyState
              icon={Profile2User}
              title={t("people.emptyTitle")}
              message={t("people.emptyMessage")}
              action={enrollAction}
            />
            <RowCard
              title={t("people.import.title")}
              subtitle={t("people.import.subtitle")}
              leading={<IconTile icon={DocumentUpload} />}
              onPress={() => navigation.navigate("EmployeeImport")}
            />
          </>
        )
      }
    />
  );
}
