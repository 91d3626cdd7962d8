import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type {
  DocumentRequirement,
  FacilityRequirements,
  GetDocumentRequirementsApiArg as Owner,
} from "../../api/generated";
import { useQueuedDocuments } from "../../hooks/useQueuedUploads";
import { i18n } from "../../i18n/i18n";
import { formatDate } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";
import { Button } from "../Button";
import { StatusRow } from "../StatusRow";
import { WrapRow } from "../WrapRow";
import { ShareDocumentButton } from "./ShareDocumentButton";
import { statusTones } from "./statusTones";

interface RequirementRowProps {
  owner: Owner;
  facility: FacilityRequirements;
  requirement: DocumentRequirement;
}

/** An unmet requirement, with the upload or share that meets it. */
export function RequirementRow({
  owner,
  facility,
  requirement,
}: RequirementRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facilityId } = facility;
  const { type, status, document, shareableDocumentId } = requirement;
  const isQueued = useQueuedDocuments(owner.ownerId).some(
    (fields) => fields.type === type && fields.facilityIds?.includes(facilityId),
  );
  const rowProps = {
    title: t(`documentTypes.${type}`),
    subtitle: describeRequirement(requirement),
    tone: statusTones[status],
  };

  function openUpload(): void {
    navigation.navigate("DocumentUpload", { ...owner, type, facilityId });
  }

  if (isQueued)
    return <StatusRow {...rowProps} tone="warning" subtitle={t("documents.requirements.queued")} />;
  if (status === "submitted" && document) {
    return (
      <StatusRow
        {...rowProps}
        onPress={() => navigation.navigate("DocumentDetail", { documentId: document.id })}
      />
    );
  }
  if (shareableDocumentId) {
    return (
      <StatusRow {...rowProps}>
        <WrapRow>
          <ShareDocumentButton documentId={shareableDocumentId} type={type} facility={facility} />
          <Button
            label={t("documents.requirements.uploadNew")}
            variant="secondary"
            isCompact
            onPress={openUpload}
          />
        </WrapRow>
      </StatusRow>
    );
  }
  return (
    <StatusRow
      {...rowProps}
      trailing={<Button label={t("documents.upload.submit")} isCompact onPress={openUpload} />}
    />
  );
}

function describeRequirement({
  status,
  document,
  shareableDocumentId,
}: DocumentRequirement): string {
  if (status === "missing") {
    return i18n.t(
      shareableDocumentId ? "documents.requirements.shareable" : "documents.requirements.missing",
    );
  }
  if (status === "not_yet_valid" && document?.issuedOn) {
    return i18n.t("documents.requirements.notYetValid", { date: formatDate(document.issuedOn) });
  }
  if (status === "expired" && document?.expiresOn) {
    return i18n.t("documents.row.ended", { date: formatDate(document.expiresOn) });
  }
  return joinDetails(i18n.t(`documents.validity.${status}`), document?.reason);
}
