import Flag from "iconsax-react-nativejs/dist/esm/Flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { describeDenyReason } from "../../../utils/describeDenyReason";

export function VisitNotices({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {visit.flag && (
        <Banner
          tone="danger"
          icon={Flag}
          title={t(`access.flags.${visit.flag}`)}
          message={t("live.visit.flagMessage")}
        />
      )}
      {visit.isOverdue && (
        <Banner
          tone="warning"
          title={t("live.visit.overdueTitle")}
          message={t("live.visit.overdueMessage")}
        />
      )}
      {visit.state === "denied" && (
        <Banner tone="danger" title={t("live.visit.denied")} message={describeDenyReason(visit)} />
      )}
    </>
  );
}
