export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** An employee's `membershipId` is the employee ID. */
export function getMembershipRoom(membershipId: string): string {
  return `membership:${membershipId}`;
}

/** Admins and security officers, whatever their location limit. */
export function getFacilityStaffRoom(facilityId: string): string {
  return `facility:${facilityId}:staff`;
}

export function getFacilityAdminRoom(facilityId: string): string {
  return `facility:${facilityId}:admins`;
}

/** Staff without a location limit. */
export function getUnlimitedStaffRoom(facilityId: string): string {
  return `facility:${facilityId}:unlimited-staff`;
}

/** Staff whose location limit includes `locationId`. */
export function getLimitedStaffRoom(locationId: string): string {
  return `location:${locationId}:limited-staff`;
}

/** All staff who may see `locationId`. */
export function getLocationStaffRooms(facilityId: string, locationId: string): string[] {
  return [getUnlimitedStaffRoom(facilityId), getLimitedStaffRoom(locationId)];
}

export function getVendorAdminRoom(vendorId: string): string {
  return `vendor:${vendorId}:admins`;
}

export function getVendorEmployeeRoom(vendorId: string): string {
  return `vendor:${vendorId}:employees`;
}
