import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { VendorSummary } from "../../../api/generated";
import { useAccessWindowList } from "../../../api/lists/accessWindows";
import { IconButton } from "../../../components/IconButton";
import { ListScreen } from "../../../components/screen/ListScreen";
import { EmptyState } from "../../../components/states/EmptyState";
import { joinDetails } from "../../../utils/text";
import { useTimezoneLabel } from "../useTimezoneLabel";
import { groupWindowsByVendor } from "./groupWindowsByVendor";
import { VendorFilterButton } from "./VendorFilterButton";
import { VendorWindowsCard } from "./VendorWindowsCard";

export function AccessWindowsView({ viewSwitch }: { viewSwitch: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezoneLabel = useTimezoneLabel();
  const [vendor, setVendor] = useState<VendorSummary>();
  const windowList = useAccessWindowList({ vendorId: vendor?.id });
  const accessWindows = windowList.currentData;
  const canFilter = vendor !== undefined || Boolean(accessWindows?.length);
  const addAction = {
    label: t("schedule.accessWindows.add"),
    onPress: (): void =>
      navigation.navigate("AccessWindowEditor", vendor && { vendorId: vendor.id }),
  };

  return (
    <ListScreen
      title={t("schedule.title")}
      subtitle={joinDetails(vendor?.name, timezoneLabel)}
      actions={
        <>
          <VendorFilterButton vendor={vendor} onChange={setVendor} isDisabled={!canFilter} />
          <IconButton icon={Add} variant="primary" {...addAction} />
        </>
      }
      listHeader={viewSwitch}
      list={{ ...windowList, currentData: accessWindows && groupWindowsByVendor(accessWindows) }}
      skeleton={{ cardHeights: [190, 190, 190] }}
      renderItem={(vendorWindows) => <VendorWindowsCard {...vendorWindows} />}
      emptyState={
        <EmptyState
          icon={Clock}
          title={t("schedule.accessWindows.emptyTitle")}
          message={t("schedule.accessWindows.emptyMessage")}
          action={addAction}
        />
      }
    />
  );
}
