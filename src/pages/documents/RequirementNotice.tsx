import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentType, FacilityRequirements } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { documentIcons } from "../../components/documents/documentIcons";
import { ShareDocumentButton } from "../../components/documents/ShareDocumentButton";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";

interface RequirementNoticeProps {
  facility: FacilityRequirements;
  type: DocumentType;
}

/** Before an upload: why the facility rejected the last document, or one on file to share instead. */
export function RequirementNotice({ facility, type }: RequirementNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facilityName } = facility;
  const requirement = facility.requirements.find((candidate) => candidate.type === type);

  if (requirement?.status === "rejected") {
    return (
      <Banner
        tone="danger"
        title={t("documents.upload.lastRejected", { facilityName })}
        message={requirement.document?.reason}
      />
    );
  }
  if (requirement?.status === "missing" && requirement.shareableDocumentId) {
    return (
      <RowCard
        title={t("documents.upload.onFile")}
        subtitle={t("documents.upload.onFileHint", { facilityName })}
        leading={<IconTile icon={documentIcons[type]} />}
        trailing={
          <ShareDocumentButton
            documentId={requirement.shareableDocumentId}
            type={type}
            facility={facility}
            onShared={() => navigation.goBack()}
          />
        }
      />
    );
  }
  return null;
}
