import UserAdd from "iconsax-react-nativejs/dist/esm/UserAdd";
import UserTick from "iconsax-react-nativejs/dist/esm/UserTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportResult } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { Columns } from "../../../components/Columns";
import { InfoTile } from "../../../components/InfoTile";
import { joinDetails } from "../../../utils/text";

export function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { newCount, existingCount, invalidCount, newGroupNames, rows } = result;
  const invitationCount = rows.filter(({ status, email }) => status === "new" && email).length;

  function renderOutcome(): ReactElement {
    if (invalidCount > 0) {
      return (
        <Banner
          tone="danger"
          title={t("people.import.invalidTitle", { count: invalidCount })}
          message={t("people.import.invalidMessage")}
        />
      );
    }
    if (newCount === 0) {
      return (
        <Banner
          tone="success"
          title={t("people.import.nothingNewTitle")}
          message={t("people.import.nothingNewMessage")}
        />
      );
    }
    return (
      <Banner
        tone="success"
        title={t("people.import.readyTitle")}
        message={joinDetails(
          invitationCount > 0 && t("people.import.invitationCount", { count: invitationCount }),
          newGroupNames.length > 0 &&
            t("people.import.newGroupCount", { count: newGroupNames.length }),
        )}
      />
    );
  }

  return (
    <>
      {renderOutcome()}
      <Columns>
        <InfoTile
          icon={UserAdd}
          label={t("people.import.counts.new")}
          value={String(newCount)}
          background="surface"
        />
        <InfoTile
          icon={UserTick}
          label={t("people.import.counts.existing")}
          value={String(existingCount)}
          background="surface"
        />
      </Columns>
    </>
  );
}
