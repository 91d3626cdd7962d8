import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useCreateAccessWindowsMutation,
  useDeleteAccessWindowMutation,
  useGetAccessWindowQuery,
  useUpdateAccessWindowMutation,
} from "../../../api/generated";
import { useLocationList } from "../../../api/lists/locations";
import { combineQueries } from "../../../api/QueryResult";
import { Card } from "../../../components/Card";
import { DateTimeField } from "../../../components/form/DateTimeField";
import { FormScreen } from "../../../components/screen/FormScreen";
import { useForm } from "../../../hooks/useForm";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { showSuccessToast } from "../../../services/toast";
import { getToday } from "../../../utils/calendarDates";
import { DeleteButton } from "../DeleteButton";
import { useTimezoneLabel } from "../useTimezoneLabel";
import { VendorGroupFields } from "../VendorGroupFields";
import {
  accessWindowSchema,
  buildNewValues,
  buildRequestBody,
  buildStoredValues,
} from "./accessWindowForm";
import { HoursCard } from "./HoursCard";
import { LocationsField } from "./LocationsField";

export function AccessWindowEditorScreen({
  route,
}: StaticScreenProps<{ accessWindowId?: string; vendorId?: string } | undefined>): ReactElement {
  const { accessWindowId: id, vendorId } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezoneLabel = useTimezoneLabel();
  const today = getToday(useFacilityTimezone());
  const locationList = useLocationList();
  const windowQuery = useGetAccessWindowQuery(id ? { id } : skipToken);
  const [createWindows] = useCreateAccessWindowsMutation();
  const [updateWindow] = useUpdateAccessWindowMutation();
  const [deleteWindow] = useDeleteAccessWindowMutation();

  const storedWindow = windowQuery.currentData;
  const locations = (locationList.currentData ?? []).filter(
    (location) => location.active || location.id === storedWindow?.locationId,
  );

  const form = useForm({
    initialValues: storedWindow
      ? buildStoredValues(storedWindow)
      : buildNewValues(vendorId, locations, today),
    validationSchema: accessWindowSchema,
    onSubmit: async (values) => {
      const { locationIds, ...fields } = buildRequestBody(values);
      if (id) await updateWindow({ id, body: { ...fields, locationId: locationIds[0] } }).unwrap();
      else await createWindows({ body: { ...fields, locationIds } }).unwrap();
      showSuccessToast(t("schedule.accessWindows.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={id ? t("schedule.accessWindows.edit") : t("schedule.accessWindows.add")}
      subtitle={timezoneLabel}
      actions={
        storedWindow && (
          <DeleteButton
            catalogKey="accessWindows"
            form={form}
            onDelete={() => deleteWindow({ id: storedWindow.id }).unwrap()}
          />
        )
      }
      query={id ? combineQueries(windowQuery, locationList) : locationList}
      form={form}
      submitLabel={t("common.save")}
    >
      <Card>
        <VendorGroupFields form={form} isGroupOptional />
        <LocationsField {...form.bindField("locationIds")} locations={locations} isMultiple={!id} />
      </Card>
      <HoursCard form={form} />
      <Card>
        <DateTimeField
          {...form.bindField("fromDate")}
          mode="date"
          label={t("schedule.accessWindows.fromDate")}
        />
        <DateTimeField
          {...form.bindField("toDate")}
          mode="date"
          label={t("schedule.accessWindows.toDate")}
          placeholder={t("schedule.accessWindows.noToDate")}
          isClearable
        />
      </Card>
    </FormScreen>
  );
}
