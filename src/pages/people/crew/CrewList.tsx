import { useNavigation } from "@react-navigation/native";
import UserTick from "iconsax-react-nativejs/dist/esm/UserTick";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSubmitEmployeesMutation, type VendorFacility } from "../../../api/generated";
import { useUnsubmittedEmployeeList } from "../../../api/lists/employees";
import { Button } from "../../../components/Button";
import { toggleValue } from "../../../components/Option";
import { ListScreen } from "../../../components/screen/ListScreen";
import { Section } from "../../../components/Section";
import { EmptyState } from "../../../components/states/EmptyState";
import { showInfoToast, showSuccessToast } from "../../../services/toast";
import { GroupFilter } from "../GroupFilter";
import { CrewRow } from "./CrewRow";

/** The limit of one request. */
const MAX_CREW_SIZE = 500;

interface CrewListProps {
  facility: VendorFacility;
  /** Shown above the list. */
  children: ReactNode;
}

/** Selects among the employees that `facility` does not have yet, and submits them together. */
export function CrewList({ facility, children }: CrewListProps): ReactElement {
  const { facilityId, name: facilityName } = facility;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [groupId, setGroupId] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const employeeList = useUnsubmittedEmployeeList({ facilityId, groupId });
  const [submitEmployees] = useSubmitEmployeesMutation();

  const employees = employeeList.currentData ?? [];
  const eligibleIds = employees.filter(({ portraitId }) => portraitId).map(({ id }) => id);
  const isAllSelected =
    selectedIds.length === MAX_CREW_SIZE || eligibleIds.every((id) => selectedIds.includes(id));
  const selectionAction = {
    label: isAllSelected ? t("people.crew.selectNone") : t("people.crew.selectAll"),
    onPress: (): void => selectEmployees(isAllSelected ? [] : [...selectedIds, ...eligibleIds]),
  };

  function selectEmployees(employeeIds: string[]): void {
    const uniqueIds = [...new Set(employeeIds)];
    if (uniqueIds.length > MAX_CREW_SIZE)
      showInfoToast(t("people.crew.limit", { max: MAX_CREW_SIZE }));
    setSelectedIds(uniqueIds.slice(0, MAX_CREW_SIZE));
  }

  async function submitCrew(): Promise<void> {
    const body = { facilityId, employeeIds: selectedIds };
    const { submittedCount } = await submitEmployees({ body }).unwrap();
    showSuccessToast(t("people.crew.submitted", { count: submittedCount, facilityName }));
    navigation.goBack();
  }

  return (
    <ListScreen
      title={t("people.crew.title")}
      subtitle={t("people.crew.subtitle", { facilityName })}
      list={employeeList}
      listHeader={
        <>
          {children}
          {(employees.length > 0 || groupId !== undefined) && (
            <GroupFilter value={groupId} onChange={setGroupId} />
          )}
          {employees.length > 0 && (
            <Section
              title={t("people.crew.unsubmitted")}
              action={eligibleIds.length > 0 ? selectionAction : undefined}
            />
          )}
        </>
      }
      renderItem={(employee) => (
        <CrewRow
          employee={employee}
          isSelected={selectedIds.includes(employee.id)}
          onToggle={() => selectEmployees(toggleValue(selectedIds, employee.id))}
        />
      )}
      emptyState={
        <EmptyState
          icon={UserTick}
          title={t("people.crew.emptyTitle")}
          message={t("people.crew.emptyMessage")}
          action={{
            label: t("people.enroll"),
            onPress: () => navigation.navigate("EmployeeEditor"),
          }}
        />
      }
      footer={
        (employees.length > 0 || selectedIds.length > 0) && (
          <Button
            label={t("people.crew.submit", { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            onPress={submitCrew}
          />
        )
      }
    />
  );
}
