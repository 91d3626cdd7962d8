import SearchNormal1 from "iconsax-react-nativejs/dist/esm/SearchNormal1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";

/** For a search or filter that matches nothing, as opposed to a list without records. */
export function NoResultsState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchNormal1}
      title={t("common.noResults")}
      message={t("common.noResultsHint")}
    />
  );
}
