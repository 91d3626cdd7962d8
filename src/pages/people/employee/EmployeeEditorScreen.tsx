import type { StaticScreenProps } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import People from "iconsax-react-nativejs/dist/esm/People";
import User from "iconsax-react-nativejs/dist/esm/User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { hasErrorCode } from "../../../api/ApiError";
import {
  type CreateEmployeeApiArg,
  useCreateEmployeeMutation,
  useGetEmployeeQuery,
  useUpdateEmployeeMutation,
} from "../../../api/generated";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { useGroupList } from "../../../api/lists/groups";
import { Banner } from "../../../components/Banner";
import { Card } from "../../../components/Card";
import { SelectField } from "../../../components/form/SelectField";
import { EmailField, TextField } from "../../../components/form/TextField";
import { IconTile } from "../../../components/IconTile";
import { RowCard } from "../../../components/RowGroup";
import { FormScreen } from "../../../components/screen/FormScreen";
import { toneIcons } from "../../../components/toneIcons";
import { useForm } from "../../../hooks/useForm";
import { useStackNavigation } from "../../../hooks/useStackNavigation";
import { showSuccessToast } from "../../../services/toast";
import { nameSchema, optionalEmailSchema } from "../../../utils/validation";
import { NameChangeWarning } from "./NameChangeWarning";

const validationSchema = object({ fullName: nameSchema, email: optionalEmailSchema });

export function EmployeeEditorScreen({
  route,
}: StaticScreenProps<{ employeeId?: string } | undefined>): ReactElement {
  const employeeId = route.params?.employeeId;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const employeeQuery = useGetEmployeeQuery(employeeId ? { id: employeeId } : skipToken);
  const groups = useGroupList().currentData ?? [];
  const [createEmployee] = useCreateEmployeeMutation();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const employee = employeeQuery.currentData;

  async function saveEmployee(body: CreateEmployeeApiArg["body"]): Promise<void> {
    if (employeeId) {
      await updateEmployee({ id: employeeId, body }).unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    } else {
      const { id, fullName } = await createEmployee({ body }).unwrap();
      showSuccessToast(t("people.editor.enrolled", { fullName }));
      navigation.replace("EmployeeDetail", { employeeId: id });
    }
  }

  const form = useForm({
    initialValues: {
      fullName: employee?.fullName ?? "",
      email: employee?.email ?? "",
      groupId: employee?.groupId ?? null,
    },
    validationSchema,
    onSubmit: async ({ fullName, email, groupId }, { setFieldError }) => {
      try {
        await saveEmployee({ fullName: fullName.trim(), email: email.trim() || null, groupId });
      } catch (error) {
        if (!hasErrorCode(error, "employee_email_taken")) throw error;
        setFieldError("email", getErrorMessage(error));
      }
    },
  });

  const isEmailReplaced =
    Boolean(employee?.email) && form.values.email.trim().toLowerCase() !== employee?.email;
  const groupOptions = groups
    .filter(({ id, active }) => active || id === employee?.groupId)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen
      title={employeeId ? t("people.editor.editTitle") : t("people.enroll")}
      subtitle={employeeId ? employee?.fullName : t("people.editor.enrollSubtitle")}
      query={employeeId ? employeeQuery : undefined}
      form={form}
      submitLabel={employeeId ? t("common.save") : t("people.editor.enroll")}
    >
      <Card>
        <TextField
          {...form.bindField("fullName")}
          icon={User}
          label={t("people.fields.fullName")}
          hint={t("people.editor.nameHint")}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        {employee && <NameChangeWarning employee={employee} fullName={form.values.fullName} />}
        <EmailField
          {...form.bindField("email")}
          label={t("people.editor.email")}
          hint={t("people.editor.emailHint")}
          autoComplete="off"
        />
        {isEmailReplaced && (
          <Banner
            tone="warning"
            icon={toneIcons.neutral}
            message={t("people.editor.emailWarning", { email: employee?.email })}
          />
        )}
        {groupOptions.length > 0 && (
          <SelectField
            {...form.bindField("groupId")}
            icon={People}
            label={t("people.fields.group")}
            options={[{ value: null, label: t("people.noGroup") }, ...groupOptions]}
          />
        )}
      </Card>
      <RowCard
        title={t("people.editor.manageGroups")}
        subtitle={t("people.groups.subtitle")}
        leading={<IconTile icon={People} />}
        onPress={() => navigation.navigate("Groups")}
      />
    </FormScreen>
  );
}
