import type { AccessWindow } from "../../src/api/generated";

export function buildAccessWindow(values: Partial<AccessWindow> = {}): AccessWindow {
  return {
    id: "access-window-1",
    facilityId: "facility-1",
    facilityName: "Harbor Tower",
    locationId: "location-1",
    locationName: "Loading dock",
    vendorId: "vendor-1",
    vendorName: "Brightline Cleaning",
    groupId: null,
    groupName: null,
    days: [1, 2, 3, 4, 5],
    startTime: "07:00",
    endTime: "15:00",
    fromDate: "2020-01-01",
    toDate: null,
    ...values,
  };
}
