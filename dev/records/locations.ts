import type { Location, Resource } from "../../src/api/generated";

export function buildLocation(values: Partial<Location> = {}): Location {
  return {
    id: "location-1",
    facilityId: "facility-1",
    name: "Loading dock",
    lat: 40,
    lng: -74,
    radiusM: 150,
    active: true,
    qrToken: "qr-token-1",
    resources: [],
    ...values,
  };
}

export function buildResource(values: Partial<Resource> = {}): Resource {
  return {
    id: "resource-1",
    locationId: "location-1",
    kind: "dock",
    label: "Bay 2",
    active: true,
    ...values,
  };
}
