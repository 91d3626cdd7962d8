import type { AccessWindow } from "../../../api/generated";

export interface VendorWindows {
  /** The vendor ID. */
  id: string;
  vendorName: string;
  accessWindows: AccessWindow[];
}

/** Keeps the order of the vendors, and sorts each vendor's windows by group, location and time. */
export function groupWindowsByVendor(accessWindows: AccessWindow[]): VendorWindows[] {
  const vendorsById = new Map<string, VendorWindows>();
  for (const accessWindow of accessWindows) {
    const { vendorId: id, vendorName } = accessWindow;
    const vendor = vendorsById.get(id) ?? { id, vendorName, accessWindows: [] };
    vendor.accessWindows.push(accessWindow);
    vendorsById.set(id, vendor);
  }

  const vendors = [...vendorsById.values()];
  for (const vendor of vendors) vendor.accessWindows.sort(compareWindows);
  return vendors;
}

function compareWindows(first: AccessWindow, second: AccessWindow): number {
  return (
    (first.groupName ?? "").localeCompare(second.groupName ?? "") ||
    first.locationName.localeCompare(second.locationName) ||
    first.startTime.localeCompare(second.startTime)
  );
}
