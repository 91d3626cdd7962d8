import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { type Location, useCheckInByNameMutation, type Visit } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { FieldFrame } from "../../../components/form/FieldFrame";
import { FormError } from "../../../components/form/FormError";
import { OptionList } from "../../../components/form/OptionList";
import { useForm } from "../../../hooks/useForm";
import { requiredTextSchema } from "../../../utils/validation";
import { getDefaultLocationId, listLocationOptions } from "../locationOptions";

const validationSchema = object({ locationId: requiredTextSchema });

interface CheckInByNameFormProps {
  employeeId: string;
  locations: Location[];
  onStarted: (visit: Visit) => void;
}

export function CheckInByNameForm({
  employeeId,
  locations,
  onStarted,
}: CheckInByNameFormProps): ReactElement {
  const { t } = useTranslation();
  const [checkInByName] = useCheckInByNameMutation();
  const locationOptions = listLocationOptions(locations);

  const form = useForm({
    initialValues: { locationId: getDefaultLocationId(locationOptions) },
    validationSchema,
    onSubmit: async ({ locationId }) => {
      onStarted(await checkInByName({ body: { employeeId, locationId } }).unwrap());
    },
  });
  const locationField = form.bindField("locationId");

  if (locationOptions.length === 0) {
    return <Banner tone="neutral" message={t("desk.byName.noLocations")} />;
  }
  return (
    <>
      <FieldFrame
        label={t("desk.byName.location")}
        hint={t("desk.byName.hint")}
        error={locationField.error}
      >
        <OptionList
          options={locationOptions}
          selectedValues={[locationField.value]}
          onSelect={locationField.onChange}
        />
      </FieldFrame>
      <FormError message={form.submitError} />
      <Button
        label={t("desk.byName.submit")}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
