import type { StaticScreenProps } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useCreateLocationMutation,
  useGetLocationQuery,
  useUpdateLocationMutation,
} from "../../api/generated";
import { Card } from "../../components/Card";
import { TextField } from "../../components/form/TextField";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useStackNavigation } from "../../hooks/useStackNavigation";
import { showSuccessToast } from "../../services/toast";
import { GeofenceSection } from "./GeofenceSection";
import { buildInitialValues, locationSchema } from "./locationForm";

export function LocationEditorScreen({
  route,
}: StaticScreenProps<{ locationId?: string } | undefined>): ReactElement {
  const locationId = route.params?.locationId;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const locationQuery = useGetLocationQuery(locationId ? { id: locationId } : skipToken);
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();

  const form = useForm({
    initialValues: buildInitialValues(locationQuery.currentData),
    validationSchema: locationSchema,
    onSubmit: async (values) => {
      const body = locationSchema.cast(values);
      if (locationId) {
        await updateLocation({ id: locationId, body }).unwrap();
        showSuccessToast(t("common.saved"));
        navigation.goBack();
      } else {
        const location = await createLocation({ body }).unwrap();
        showSuccessToast(t("locations.editor.created"));
        navigation.replace("LocationQrCode", { locationId: location.id });
      }
    },
  });

  return (
    <FormScreen
      title={locationId ? t("locations.edit") : t("locations.add")}
      subtitle={t("locations.editor.subtitle")}
      query={locationId ? locationQuery : undefined}
      form={form}
      submitLabel={t("common.save")}
    >
      <Card>
        <TextField
          {...form.bindField("name")}
          label={t("locations.editor.name")}
          placeholder={t("locations.editor.namePlaceholder")}
        />
      </Card>
      <GeofenceSection form={form} />
    </FormScreen>
  );
}
