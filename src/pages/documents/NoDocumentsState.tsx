import { useNavigation } from "@react-navigation/native";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnerType } from "../../api/generated";
import type { ButtonAction } from "../../components/Button";
import { EmptyState } from "../../components/states/EmptyState";
import { useQueuedDocuments } from "../../hooks/useQueuedUploads";

interface NoDocumentsStateProps {
  ownerType: OwnerType;
  ownerId: string;
  uploadAction: ButtonAction;
}

/** Renders nothing once the owner's first document is in the upload queue. */
export function NoDocumentsState({
  ownerType,
  ownerId,
  uploadAction,
}: NoDocumentsStateProps): ReactElement | null {
  const { t } = useTranslation();
  const queuedDocuments = useQueuedDocuments(ownerId);
  if (queuedDocuments.length > 0) return null;

  return (
    <EmptyState
      icon={DocumentUpload}
      title={t("documents.list.emptyTitle")}
      message={t(`documents.list.emptyMessage.${ownerType}`)}
      action={uploadAction}
    />
  );
}

export function NoEmployeeDocumentsState(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <EmptyState
      icon={Personalcard}
      title={t("documents.list.emptyEmployeesTitle")}
      message={t("documents.list.emptyEmployeesMessage")}
      action={{ label: t("documents.list.openPeople"), onPress: () => navigate("PeopleTab") }}
    />
  );
}
