import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import SearchNormal1 from "iconsax-react-nativejs/dist/esm/SearchNormal1";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccessWindowList } from "../../../api/lists/accessWindows";
import { useVendorList } from "../../../api/lists/vendors";
import { IconButton } from "../../../components/IconButton";
import { ListScreen } from "../../../components/screen/ListScreen";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import { EmptyState } from "../../../components/states/EmptyState";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { joinDetails } from "../../../utils/text";
import { useTimezoneLabel } from "../useTimezoneLabel";
import { groupWindowsByVendor } from "./groupWindowsByVendor";
import { VendorWindowsCard } from "./VendorWindowsCard";

export function AccessWindowsView({ viewSwitch }: { viewSwitch: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezoneLabel = useTimezoneLabel();
  const vendorSheet = useDisclosure();
  const [vendorId, setVendorId] = useState<string>();
  const windowList = useAccessWindowList({ vendorId });
  const vendors = useVendorList().currentData ?? [];
  const vendorName = vendors.find(({ id }) => id === vendorId)?.name;
  const allVendorsLabel = t("schedule.accessWindows.allVendors");
  const addAction = {
    label: t("schedule.accessWindows.add"),
    onPress: (): void => navigation.navigate("AccessWindowEditor", vendorId ? { vendorId } : {}),
  };

  return (
    <>
      <ListScreen
        title={t("schedule.title")}
        subtitle={joinDetails(vendorName ?? allVendorsLabel, timezoneLabel)}
        actions={
          <>
            {vendors.length > 1 && (
              <IconButton
                icon={SearchNormal1}
                label={t("schedule.accessWindows.findVendor")}
                onPress={vendorSheet.open}
              />
            )}
            <IconButton icon={Add} variant="primary" {...addAction} />
          </>
        }
        listHeader={viewSwitch}
        list={{
          ...windowList,
          currentData: windowList.currentData && groupWindowsByVendor(windowList.currentData),
        }}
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
      <OptionSheet
        control={vendorSheet}
        title={t("schedule.accessWindows.findVendor")}
        options={[
          { value: undefined, label: allVendorsLabel },
          ...vendors.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={vendorId}
        onChange={setVendorId}
      />
    </>
  );
}
