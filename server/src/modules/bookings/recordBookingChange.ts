import type { UnitOfWork } from "../../db/unitOfWork.js";
import {
  getLocationStaffRooms,
  getMembershipRoom,
  getVendorAdminRoom,
  getVendorEmployeeRoom,
} from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";
import type { Booking } from "./schemas.js";

interface BookingChange extends Pick<AuditEventInput, "action" | "details"> {
  booking: Booking;
  /** The booking before an update; its audience receives the event too. */
  previousBooking?: Booking;
}

/** Audits a change to a booking, and emits it to the location's staff and the assignee's vendor. */
export async function recordBookingChange(
  unitOfWork: UnitOfWork,
  actor: AdminActor,
  { booking, previousBooking = booking, ...event }: BookingChange,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    ...event,
    facilityId: booking.facilityId,
    locationId: booking.locationId,
    subjectId: booking.id,
    subjectName: booking.label,
  });
  unitOfWork.emitAfterCommit({
    entityType: "booking",
    entityId: booking.id,
    rooms: [booking, previousBooking].flatMap(getBookingRooms),
  });
}

function getBookingRooms({ facilityId, locationId, vendorId, employeeId }: Booking): string[] {
  const staffRooms = getLocationStaffRooms(facilityId, locationId);
  if (!vendorId) return staffRooms;

  const assigneeRoom = employeeId ? getMembershipRoom(employeeId) : getVendorEmployeeRoom(vendorId);
  return [...staffRooms, getVendorAdminRoom(vendorId), assigneeRoom];
}
