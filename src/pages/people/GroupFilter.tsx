import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGroupList } from "../../api/lists/groups";
import { FilterChips } from "../../components/FilterChips";
import type { FieldBinding } from "../../hooks/useForm";

/** `value` is a group ID, or undefined for all groups. Renders nothing for a vendor without groups. */
export function GroupFilter({
  value,
  onChange,
}: FieldBinding<string | undefined>): ReactElement | null {
  const { t } = useTranslation();
  const groups = useGroupList().currentData ?? [];
  const options = groups
    .filter(({ id, employeeCount }) => employeeCount > 0 || id === value)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) return null;

  return (
    <FilterChips
      label={t("people.fields.group")}
      options={[{ value: undefined, label: t("people.allGroups") }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
