import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnerType } from "../../api/generated";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";

export function NoFacilityCard({ ownerType }: { ownerType: OwnerType }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard
      title={t("documents.upload.noFacilityTitle")}
      subtitle={t(`documents.upload.noFacilityMessage.${ownerType}`)}
      leading={<IconTile icon={Buildings2} tone="neutral" />}
    />
  );
}
