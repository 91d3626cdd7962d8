import Flag from "iconsax-react-nativejs/dist/esm/Flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { VisitFlag } from "../../api/generated";
import { Badge } from "../Badge";

export function VisitFlagBadge({ flag }: { flag: VisitFlag }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="danger" icon={Flag} label={t(`access.flags.${flag}`)} />;
}
