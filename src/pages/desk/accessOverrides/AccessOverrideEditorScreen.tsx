import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCreateAccessOverrideMutation } from "../../../api/generated";
import { useAccessOverrideList } from "../../../api/lists/accessOverrides";
import { useLocationList } from "../../../api/lists/locations";
import { combineQueries } from "../../../api/QueryResult";
import { Card } from "../../../components/Card";
import { Columns } from "../../../components/Columns";
import { EmployeeSelectField } from "../../../components/employees/EmployeeSelectField";
import { ChipField } from "../../../components/form/ChipField";
import { DateTimeField } from "../../../components/form/DateTimeField";
import { SelectField } from "../../../components/form/SelectField";
import { TextField } from "../../../components/form/TextField";
import { FormScreen } from "../../../components/screen/FormScreen";
import { useForm } from "../../../hooks/useForm";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { showSuccessToast } from "../../../services/toast";
import { formatRecentTime } from "../../../utils/instants";
import { getDefaultLocationId, listLocationOptions } from "../locationOptions";
import {
  accessOverrideSchema,
  type AccessOverrideValues,
  buildAccessOverrideBody,
} from "./accessOverrideForm";
import { AccessOverrideSection } from "./AccessOverrideSection";

const DURATION_HOURS = [1, 2, 4, 8, 12, 24];

type AccessOverrideEditorScreenProps = StaticScreenProps<
  { employeeId?: string; locationId?: string } | undefined
>;

export function AccessOverrideEditorScreen({
  route,
}: AccessOverrideEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezone = useFacilityTimezone();
  const locationList = useLocationList();
  const overrideList = useAccessOverrideList();
  const [createAccessOverride] = useCreateAccessOverrideMutation();
  const locationOptions = listLocationOptions(locationList.currentData ?? []);

  const form = useForm<AccessOverrideValues>({
    initialValues: {
      employeeId: route.params?.employeeId ?? "",
      locationId: route.params?.locationId ?? getDefaultLocationId(locationOptions),
      isInAdvance: false,
      startDate: "",
      startTime: "",
      durationHours: 2,
      reason: "",
    },
    validationSchema: accessOverrideSchema,
    onSubmit: async (values) => {
      const body = buildAccessOverrideBody(values);
      const { employeeName, end } = await createAccessOverride({ body }).unwrap();
      const time = formatRecentTime(end, timezone);
      showSuccessToast(t("desk.override.created", { name: employeeName, time }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t("desk.override.title")}
      subtitle={t("desk.override.subtitle")}
      form={form}
      submitLabel={t("desk.override.submit")}
      query={combineQueries(locationList, overrideList)}
    >
      <Card>
        <EmployeeSelectField
          {...form.bindField("employeeId")}
          label={t("desk.override.employee")}
        />
        <SelectField
          {...form.bindField("locationId")}
          label={t("desk.override.location")}
          icon={LocationIcon}
          options={locationOptions}
        />
        <TextField
          {...form.bindField("reason")}
          label={t("desk.override.reason")}
          placeholder={t("desk.override.reasonPlaceholder")}
        />
      </Card>
      <Card>
        <ChipField
          {...form.bindField("isInAdvance")}
          label={t("desk.override.starts")}
          options={[
            { value: false, label: t("desk.override.now") },
            { value: true, label: t("desk.override.later") },
          ]}
        />
        {form.values.isInAdvance && (
          <Columns weights={[3, 2]}>
            <DateTimeField
              {...form.bindField("startDate")}
              mode="date"
              label={t("desk.override.date")}
            />
            <DateTimeField
              {...form.bindField("startTime")}
              mode="time"
              label={t("desk.override.time")}
            />
          </Columns>
        )}
        <ChipField
          {...form.bindField("durationHours")}
          label={t("desk.override.duration")}
          hint={t("desk.override.hint")}
          options={DURATION_HOURS.map((count) => ({
            value: count,
            label: t("desk.override.hourCount", { count }),
          }))}
        />
      </Card>
      <AccessOverrideSection overrides={overrideList.currentData ?? []} />
    </FormScreen>
  );
}
