import People from "iconsax-react-nativejs/dist/esm/People";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Employee, Visit } from "../../../api/generated";
import { useEmployeeList } from "../../../api/lists/employees";
import { useLocationList } from "../../../api/lists/locations";
import { SearchField } from "../../../components/form/SearchField";
import { Portrait } from "../../../components/Portrait";
import { RowCard } from "../../../components/RowGroup";
import { ListScreen } from "../../../components/screen/ListScreen";
import { Sheet } from "../../../components/sheets/Sheet";
import { EmptyState } from "../../../components/states/EmptyState";
import { NoResultsState } from "../../../components/states/NoResultsState";
import { QueryContent } from "../../../components/states/QueryContent";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useStackNavigation } from "../../../hooks/useStackNavigation";
import { showInfoToast } from "../../../services/toast";
import { joinDetails } from "../../../utils/text";
import { CheckInByNameForm } from "./CheckInByNameForm";

export function CheckInByNameScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [searchText, setSearchText] = useState("");
  const [selectedEmployee, setSelectedEmployee] = useState<Employee>();
  const sheet = useDisclosure();
  const search = useDebouncedValue(searchText.trim());
  const employeeList = useEmployeeList({ search });
  const locationList = useLocationList();

  function handleSelect(employee: Employee): void {
    setSelectedEmployee(employee);
    sheet.open();
  }

  function handleStarted({ id, state, employeeName, locationName }: Visit): void {
    sheet.close();
    if (state === "granted") {
      showInfoToast(t("desk.byName.alreadyOnSite", { name: employeeName, locationName }));
    } else {
      navigation.popTo("Desk", { visitId: id });
    }
  }

  const emptyState = (
    <EmptyState
      icon={People}
      title={t("desk.byName.emptyTitle")}
      message={t("desk.byName.emptyMessage")}
    />
  );

  return (
    <>
      <ListScreen
        title={t("desk.byName.title")}
        subtitle={t("desk.byName.subtitle")}
        list={employeeList}
        listHeader={
          <SearchField
            label={t("desk.byName.search")}
            value={searchText}
            onChange={setSearchText}
          />
        }
        emptyState={search ? <NoResultsState /> : emptyState}
        renderItem={(employee) => (
          <RowCard
            title={employee.fullName}
            subtitle={joinDetails(employee.vendorName, employee.groupName)}
            leading={<Portrait name={employee.fullName} portraitId={employee.portraitId} />}
            onPress={() => handleSelect(employee)}
          />
        )}
      />
      {selectedEmployee && (
        <Sheet
          control={sheet}
          title={selectedEmployee.fullName}
          subtitle={joinDetails(selectedEmployee.vendorName, selectedEmployee.groupName)}
        >
          <QueryContent query={locationList} skeleton={{ rowCount: 2 }}>
            {(locations) => (
              <CheckInByNameForm
                employeeId={selectedEmployee.id}
                locations={locations}
                onStarted={handleStarted}
              />
            )}
          </QueryContent>
        </Sheet>
      )}
    </>
  );
}
