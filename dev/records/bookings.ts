import type { Assignment, Booking } from "../../src/api/generated";

export function buildAssignment(values: Partial<Assignment> = {}): Assignment {
  return {
    id: "booking-1",
    kind: "dock",
    label: "Bay 2",
    locationId: "location-1",
    locationName: "Loading dock",
    start: "2027-01-11T14:30:00Z",
    end: "2027-01-11T16:00:00Z",
    ...values,
  };
}

export function buildBooking(values: Partial<Booking> = {}): Booking {
  return {
    ...buildAssignment(),
    resourceId: "resource-1",
    facilityId: "facility-1",
    facilityName: "Harbor Tower",
    timezone: "America/New_York",
    startLocal: "2027-01-11T09:30",
    endLocal: "2027-01-11T11:00",
    employeeId: "employee-1",
    employeeName: "Marisol Vega",
    portraitId: null,
    groupId: null,
    groupName: null,
    vendorId: "vendor-1",
    vendorName: "Brightline Cleaning",
    ...values,
  };
}
