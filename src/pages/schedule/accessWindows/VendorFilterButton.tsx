import SearchNormal1 from "iconsax-react-nativejs/dist/esm/SearchNormal1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { VendorSummary } from "../../../api/generated";
import { useVendorList } from "../../../api/lists/vendors";
import { SearchableOptionList } from "../../../components/form/SearchableOptionList";
import { IconButton } from "../../../components/IconButton";
import { Sheet } from "../../../components/sheets/Sheet";
import { QueryContent } from "../../../components/states/QueryContent";
import { useDisclosure } from "../../../hooks/useDisclosure";

/** An undefined `vendor` means every vendor. */
interface VendorFilter {
  vendor: VendorSummary | undefined;
  onChange: (vendor: VendorSummary | undefined) => void;
}

export function VendorFilterButton({
  vendor,
  onChange,
  isDisabled,
}: VendorFilter & { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = t("schedule.accessWindows.findVendor");

  function handleChange(selectedVendor: VendorSummary | undefined): void {
    onChange(selectedVendor);
    sheet.close();
  }

  return (
    <>
      <IconButton icon={SearchNormal1} label={label} isDisabled={isDisabled} onPress={sheet.open} />
      <Sheet control={sheet} title={label}>
        <VendorOptions vendor={vendor} onChange={handleChange} />
      </Sheet>
    </>
  );
}

/** Separate from the button, so that the vendors load only when the sheet opens. */
function VendorOptions({ vendor, onChange }: VendorFilter): ReactElement {
  const { t } = useTranslation();
  const vendorList = useVendorList();

  return (
    <QueryContent query={vendorList} skeleton={{ rowCount: 3 }}>
      {(vendors) => (
        <SearchableOptionList
          options={[
            { value: undefined, label: t("schedule.accessWindows.allVendors") },
            ...vendors.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValues={[vendor?.id]}
          onSelect={(vendorId) => onChange(vendors.find(({ id }) => id === vendorId))}
        />
      )}
    </QueryContent>
  );
}
