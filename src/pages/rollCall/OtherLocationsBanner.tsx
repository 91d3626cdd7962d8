import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RollCall } from "../../api/generated";
import { Banner } from "../../components/Banner";

/** Tells staff with a location limit that the totals include people who are not listed. */
export function OtherLocationsBanner({ rollCall }: { rollCall: RollCall }): ReactElement | null {
  const { t } = useTranslation();
  const count = rollCall.entryCount - rollCall.entries.length;
  if (count === 0) return null;
  return <Banner tone="neutral" message={t("rollCall.otherLocations", { count })} />;
}
