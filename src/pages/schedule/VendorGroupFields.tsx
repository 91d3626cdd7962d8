import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../api/getErrorMessage";
import { useGroupList } from "../../api/lists/groups";
import { useVendorList } from "../../api/lists/vendors";
import type { ListResult } from "../../api/QueryResult";
import { SelectField } from "../../components/form/SelectField";
import type { Form } from "../../hooks/useForm";

interface VendorGroupFieldsProps<Values> {
  form: Form<Values>;
  /** Adds a choice for the whole vendor, whose `groupId` is empty. */
  isGroupOptional?: boolean;
}

export function VendorGroupFields<Values extends { vendorId: string; groupId: string }>({
  form,
  isGroupOptional,
}: VendorGroupFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { vendorId, groupId } = form.values;
  const vendorList = useVendorList();
  const groupList = useGroupList({ vendorId }, { skip: !vendorId });
  const groupOptions = (groupList.currentData ?? [])
    .filter(({ id, active }) => active || id === groupId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const everyoneOption = { value: "", label: t("schedule.everyone") };

  return (
    <>
      <SelectField<string>
        {...form.bindField("vendorId")}
        onChange={(id) => form.setValues({ ...form.values, vendorId: id, groupId: "" })}
        label={t("schedule.vendor")}
        hint={getListHint(vendorList, t("schedule.noVendors"))}
        icon={Briefcase}
        options={(vendorList.currentData ?? []).map(({ id, name }) => ({ value: id, label: name }))}
      />
      {vendorId !== "" && (
        <SelectField<string>
          {...form.bindField("groupId")}
          onChange={(id) => form.setFieldValue("groupId", id)}
          label={t("schedule.group")}
          hint={getListHint(groupList, t("schedule.noGroups"))}
          icon={Profile2User}
          options={isGroupOptional ? [everyoneOption, ...groupOptions] : groupOptions}
        />
      )}
    </>
  );
}

/** Says why a picker has no options. */
function getListHint(list: ListResult<unknown>, emptyHint: string): string | undefined {
  if (list.currentData) return list.currentData.length === 0 ? emptyHint : undefined;
  return list.error ? getErrorMessage(list.error) : undefined;
}
