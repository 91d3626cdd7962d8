import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { isConnectionError } from "../../api/ApiError";
import { useGetDocumentRequirementsQuery } from "../../api/generated";
import { Card } from "../../components/Card";
import { FormScreen } from "../../components/screen/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useAppSelector } from "../../redux/hooks";
import { selectUploads } from "../../redux/queue/queueSelectors";
import { DocumentDetailsCard } from "./DocumentDetailsCard";
import {
  buildDocumentFields,
  buildInitialValues,
  createDocumentSchema,
  type DocumentUploadParams,
  getSelectedFacilityIds,
} from "./documentForm";
import { FacilitiesCard } from "./FacilitiesCard";
import { FileField } from "./FileField";
import { RequirementNotice } from "./RequirementNotice";
import { useSubmitUpload } from "./useSubmitUpload";

export function DocumentUploadScreen({
  route,
}: StaticScreenProps<DocumentUploadParams>): ReactElement {
  const { ownerType, ownerId, refusedUploadId } = route.params;
  const { t } = useTranslation();
  const requirementsQuery = useGetDocumentRequirementsQuery({ ownerType, ownerId });
  const { ownerName, facilities = [] } = requirementsQuery.currentData ?? {};
  const refusedUploads = useAppSelector(selectUploads)
    .filter((upload) => upload.kind === "document")
    .filter(({ id }) => id === refusedUploadId);
  const submitUpload = useSubmitUpload(refusedUploads);
  const [initialValues] = useState(() =>
    buildInitialValues(route.params, refusedUploads[0]?.fields),
  );

  const form = useForm({
    initialValues,
    validationSchema: createDocumentSchema(facilities),
    onSubmit: async (values) => {
      if (!values.file) return;
      const fields = buildDocumentFields(ownerType, values, facilities);
      await submitUpload({ kind: "document", ownerId, ownerName, fields }, values.file);
    },
  });

  const selectedFacilityIds = getSelectedFacilityIds(form.values, facilities);
  // The form also works without the facilities: the server then applies its default.
  const isOfflineWithoutCache =
    !requirementsQuery.currentData && isConnectionError(requirementsQuery.error);

  return (
    <FormScreen
      title={t("documents.upload.title")}
      subtitle={ownerName}
      query={isOfflineWithoutCache ? undefined : requirementsQuery}
      form={form}
      submitLabel={t("documents.upload.submit")}
    >
      {facilities
        .filter(({ facilityId }) => selectedFacilityIds.includes(facilityId))
        .map((facility) => (
          <RequirementNotice
            key={facility.facilityId}
            facility={facility}
            type={form.values.type}
          />
        ))}
      <Card>
        <FileField {...form.bindField("file")} ownerId={ownerId} />
      </Card>
      <DocumentDetailsCard form={form} ownerType={ownerType} facilities={facilities} />
      {!isOfflineWithoutCache && (
        <FacilitiesCard form={form} ownerType={ownerType} facilities={facilities} />
      )}
    </FormScreen>
  );
}
