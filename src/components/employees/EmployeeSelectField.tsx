import { skipToken } from "@reduxjs/toolkit/query";
import User from "iconsax-react-nativejs/dist/esm/User";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetEmployeeQuery } from "../../api/generated";
import { useEmployeeList } from "../../api/lists/employees";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useDisclosure } from "../../hooks/useDisclosure";
import type { FieldBinding } from "../../hooks/useForm";
import { joinDetails } from "../../utils/text";
import { AppText } from "../AppText";
import { FieldFrame, type FieldLabelProps } from "../form/FieldFrame";
import { OptionList } from "../form/OptionList";
import { PickerBox } from "../form/PickerBox";
import { SearchField } from "../form/SearchField";
import { Sheet } from "../sheets/Sheet";
import { NoResultsState } from "../states/NoResultsState";
import { QueryContent } from "../states/QueryContent";
import { Touchable } from "../Touchable";

const MAX_VISIBLE_COUNT = 20;

/** `value` is an employee ID, or empty while nobody is selected. */
interface EmployeeSelection extends FieldBinding<string> {
  /** Offers only this vendor's employees. */
  vendorId?: string;
}

/** Picks an enabled employee. The search runs on the server, since there may be many thousands. */
export function EmployeeSelectField({
  value,
  onChange,
  vendorId,
  ...labelProps
}: FieldLabelProps & EmployeeSelection): ReactElement {
  const { label, error } = labelProps;
  const sheet = useDisclosure();
  const { currentData: employee } = useGetEmployeeQuery(value ? { id: value } : skipToken);

  function handleSelect(employeeId: string): void {
    onChange(employeeId);
    sheet.close();
  }

  return (
    <FieldFrame {...labelProps}>
      <Touchable
        aria-label={employee ? `${label}: ${employee.fullName}` : label}
        onPress={sheet.open}
      >
        <PickerBox icon={User} text={employee?.fullName ?? ""} hasError={Boolean(error)} />
      </Touchable>
      <Sheet control={sheet} title={label}>
        <EmployeeOptions value={value} onChange={handleSelect} vendorId={vendorId} />
      </Sheet>
    </FieldFrame>
  );
}

function EmployeeOptions({ value, onChange, vendorId }: EmployeeSelection): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const list = useEmployeeList({ search, vendorId, isDisabled: "false", limit: MAX_VISIBLE_COUNT });

  return (
    <>
      <SearchField label={t("people.search")} value={searchText} onChange={setSearchText} />
      <QueryContent query={list} skeleton={{ rowCount: 3 }}>
        {(employees) =>
          employees.length === 0 ? (
            <NoResultsState />
          ) : (
            <OptionList
              options={employees.map(({ id, fullName, vendorName, groupName }) => ({
                value: id,
                label: fullName,
                description: joinDetails(vendorName, groupName),
              }))}
              selectedValues={[value]}
              onSelect={onChange}
            />
          )
        }
      </QueryContent>
      {list.fetchNextPage && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t("people.searchForMore")}
        </AppText>
      )}
    </>
  );
}
