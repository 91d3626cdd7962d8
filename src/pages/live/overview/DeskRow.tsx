import { useNavigation } from "@react-navigation/native";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useVisitList } from "../../../api/lists/visits";
import { Badge } from "../../../components/Badge";
import { IconTile } from "../../../components/IconTile";
import { RowCard } from "../../../components/RowGroup";

const MAX_NAME_COUNT = 2;

/** The admin's way to the desk. It names the latest people who wait there. */
export function DeskRow({ waitingCount }: { waitingCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasQueue = waitingCount > 0;
  const queue = useVisitList(
    { state: ["requested", "alarm"], limit: MAX_NAME_COUNT },
    { skip: !hasQueue },
  );
  const names = queue.currentData?.map(({ employeeName }) => employeeName).join(", ");

  return (
    <RowCard
      title={t("live.desk")}
      subtitle={hasQueue ? names : t("live.nobodyWaiting")}
      leading={<IconTile icon={SecurityUser} />}
      trailing={hasQueue && <Badge tone="warning" label={t("live.waiting", { waitingCount })} />}
      onPress={() => navigation.navigate("Desk")}
    />
  );
}
