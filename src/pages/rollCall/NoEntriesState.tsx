import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/states/EmptyState";

export function NoEntriesState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Profile2User}
      title={t("rollCall.emptyTitle")}
      message={t("rollCall.emptyMessage")}
    />
  );
}
