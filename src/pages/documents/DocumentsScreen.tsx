import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type OwnerType, useGetDocumentRequirementsQuery } from "../../api/generated";
import { useDocumentList } from "../../api/lists/documents";
import { DocumentRow } from "../../components/documents/DocumentRow";
import { RequirementList } from "../../components/documents/RequirementList";
import { UploadQueueList } from "../../components/documents/UploadQueueList";
import { FilterChips } from "../../components/FilterChips";
import { IconButton } from "../../components/IconButton";
import { RowGroup } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { Section } from "../../components/Section";
import { useMembership } from "../../hooks/useMembership";
import { NoDocumentsState, NoEmployeeDocumentsState } from "./NoDocumentsState";
import { OwnPortraitCard } from "./OwnPortraitCard";

const OWNER_TYPES: OwnerType[] = ["vendor", "employee"];

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const isEmployee = membership.role === "employee";
  const owner = isEmployee
    ? ({ ownerType: "employee", ownerId: membership.id } as const)
    : ({ ownerType: "vendor", ownerId: membership.organizationId } as const);
  const [listedOwnerType, setListedOwnerType] = useState<OwnerType>(owner.ownerType);
  const isOwnList = listedOwnerType === owner.ownerType;
  const documentList = useDocumentList({ ownerType: listedOwnerType });
  const requirementsQuery = useGetDocumentRequirementsQuery(owner);
  const uploadAction = {
    label: t("documents.upload.title"),
    onPress: (): void => navigation.navigate("DocumentUpload", owner),
  };

  return (
    <ListScreen
      title={t("documents.title")}
      subtitle={membership.organizationName}
      actions={isOwnList && <IconButton icon={Add} variant="primary" {...uploadAction} />}
      list={{
        ...documentList,
        refetch: () => Promise.all([documentList.refetch(), requirementsQuery.refetch()]),
      }}
      skeleton={{ rowCount: 4 }}
      listHeader={
        <>
          {isEmployee ? (
            <OwnPortraitCard employeeId={membership.id} />
          ) : (
            <FilterChips
              label={t("documents.list.filter")}
              options={OWNER_TYPES.map((value) => ({
                value,
                label: t(`documents.list.owners.${value}`),
              }))}
              value={listedOwnerType}
              onChange={setListedOwnerType}
            />
          )}
          <UploadQueueList />
          {isOwnList && requirementsQuery.currentData && <RequirementList {...owner} />}
          {Boolean(documentList.currentData?.length) && (
            <Section title={t("documents.list.onFile")} />
          )}
        </>
      }
      renderItem={(document) => (
        <RowGroup>
          <DocumentRow
            document={document}
            hasOwnerName={!isOwnList}
            onPress={() => navigation.navigate("DocumentDetail", { documentId: document.id })}
          />
        </RowGroup>
      )}
      emptyState={
        isOwnList ? (
          <NoDocumentsState {...owner} uploadAction={uploadAction} />
        ) : (
          <NoEmployeeDocumentsState />
        )
      }
    />
  );
}
