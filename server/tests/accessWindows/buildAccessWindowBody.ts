export function buildAccessWindowBody({ location, vendor }, values = {}) {
  return {
    locationId: location.id,
    vendorId: vendor.id,
    days: [1, 2, 3, 4, 5],
    startTime: "08:00",
    endTime: "21:00",
    fromDate: "2027-01-01",
    ...values,
  };
}
