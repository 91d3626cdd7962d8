import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useCreateBookingMutation,
  useDeleteBookingMutation,
  useGetBookingQuery,
  useUpdateBookingMutation,
} from "../../../api/generated";
import { useLocationList } from "../../../api/lists/locations";
import { combineQueries } from "../../../api/QueryResult";
import { Card } from "../../../components/Card";
import { Columns } from "../../../components/Columns";
import { DateTimeField } from "../../../components/form/DateTimeField";
import { FormScreen } from "../../../components/screen/FormScreen";
import { useForm } from "../../../hooks/useForm";
import { showSuccessToast } from "../../../services/toast";
import { DeleteButton } from "../DeleteButton";
import { useTimezoneLabel } from "../useTimezoneLabel";
import { AssigneeCard } from "./AssigneeCard";
import {
  type BookingEditorParams,
  bookingSchema,
  buildInitialValues,
  buildRequestBody,
} from "./bookingForm";
import { ResourceField } from "./ResourceField";
import { CREATE_BOOKING_OPTIONS } from "./useTimelineSelection";

export function BookingEditorScreen({
  route,
}: StaticScreenProps<BookingEditorParams | undefined>): ReactElement {
  const { bookingId: id, ...newBooking } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezoneLabel = useTimezoneLabel();
  const locationList = useLocationList();
  const bookingQuery = useGetBookingQuery(id ? { id } : skipToken);
  const [createBooking] = useCreateBookingMutation(CREATE_BOOKING_OPTIONS);
  const [updateBooking] = useUpdateBookingMutation();
  const [deleteBooking] = useDeleteBookingMutation();
  const storedBooking = bookingQuery.currentData;

  const form = useForm({
    initialValues: buildInitialValues(storedBooking ?? newBooking),
    validationSchema: bookingSchema,
    onSubmit: async (values) => {
      const body = buildRequestBody(values);
      if (id) await updateBooking({ id, body }).unwrap();
      else await createBooking({ body }).unwrap();
      showSuccessToast(t("schedule.bookings.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={id ? t("schedule.bookings.edit") : t("schedule.bookings.add")}
      subtitle={timezoneLabel}
      actions={
        storedBooking && (
          <DeleteButton
            catalogKey="bookings"
            form={form}
            onDelete={() => deleteBooking({ id: storedBooking.id }).unwrap()}
          />
        )
      }
      query={id ? combineQueries(bookingQuery, locationList) : locationList}
      form={form}
      submitLabel={t("common.save")}
    >
      <Card>
        <ResourceField
          {...form.bindField("resourceId")}
          locations={locationList.currentData ?? []}
        />
        <DateTimeField
          {...form.bindField("date")}
          mode="date"
          label={t("schedule.bookings.date")}
        />
        <Columns>
          <DateTimeField
            {...form.bindField("startTime")}
            mode="time"
            label={t("schedule.startTime")}
          />
          <DateTimeField {...form.bindField("endTime")} mode="time" label={t("schedule.endTime")} />
        </Columns>
        <DateTimeField
          {...form.bindField("endDate")}
          mode="date"
          label={t("schedule.bookings.endDate")}
          placeholder={t("schedule.bookings.sameDay")}
          isClearable
        />
      </Card>
      <AssigneeCard form={form} />
    </FormScreen>
  );
}
