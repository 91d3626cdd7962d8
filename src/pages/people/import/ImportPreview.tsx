import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportRow, ImportRowStatus } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Badge, type BadgeProps } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { Portrait } from "../../../components/Portrait";
import { RowCard } from "../../../components/RowGroup";
import { ListScreen } from "../../../components/screen/ListScreen";
import { Section } from "../../../components/Section";
import { NoResultsState } from "../../../components/states/NoResultsState";
import { ImportSummary } from "./ImportSummary";
import type { FilePreview } from "./useEmployeeImport";

interface ImportPreviewProps extends FilePreview {
  onChooseFile: () => Promise<void>;
  onSave: () => Promise<void>;
}

export function ImportPreview({
  file,
  result,
  onChooseFile,
  onSave,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { newCount, invalidCount } = result;
  const canSave = invalidCount === 0 && newCount > 0;

  // While any row is invalid, only the invalid rows are listed: they may be few among thousands.
  const rows = result.rows
    .filter(({ status }) => invalidCount === 0 || status === "invalid")
    .map((row) => ({ ...row, id: String(row.rowNumber) }));

  return (
    <ListScreen
      title={t("people.import.previewTitle")}
      subtitle={file.name}
      list={{ currentData: rows, isFetching: false, refetch: () => undefined }}
      listHeader={
        <>
          <ImportSummary result={result} />
          <Section
            title={invalidCount > 0 ? t("people.import.invalidRows") : t("people.import.allRows")}
          />
        </>
      }
      renderItem={(row) => <ImportRowCard row={row} />}
      emptyState={<NoResultsState />}
      footer={
        <>
          {canSave && (
            <Button label={t("people.import.save", { count: newCount })} onPress={onSave} />
          )}
          <Button
            label={t("people.import.chooseAnother")}
            variant={canSave ? "text" : "primary"}
            isCompact={canSave}
            onPress={onChooseFile}
          />
        </>
      }
    />
  );
}

function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, fullName, email, groupName, status, errors } = row;
  const badges: Record<ImportRowStatus, BadgeProps> = {
    new: { label: t("people.import.rowStatuses.new"), tone: "success" },
    existing: { label: t("people.import.rowStatuses.existing") },
    invalid: { label: t("people.import.rowNumber", { rowNumber }), tone: "danger" },
  };

  return (
    <RowCard
      title={fullName || t("people.import.noName")}
      subtitle={[email, groupName].filter(Boolean).join("\n")}
      leading={status !== "invalid" && <Portrait name={fullName} />}
      trailing={<Badge {...badges[status]} />}
    >
      {errors.length > 0 && (
        <AppText variant="secondaryStrong" color="danger">
          {errors.map((error) => t(`people.import.rowErrors.${error}`)).join("\n")}
        </AppText>
      )}
    </RowCard>
  );
}
