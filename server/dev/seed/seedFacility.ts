import { facilities, type FacilityRow, facilityUsers } from "../../src/db/schema/facilities.js";
import { type LocationRow, locations } from "../../src/db/schema/locations.js";
import { users } from "../../src/db/schema/users.js";
import { generateInviteCode, generateQrToken } from "../../src/utils/secrets.js";
import { insertRow, type SeedContext } from "./SeedContext.js";
import { TEST_LOGINS } from "./testLogins.js";

export const SAMPLE_TIMEZONE = "America/New_York";

export interface SeededFacility {
  facility: FacilityRow;
  loadingDock: LocationRow;
  lobby: LocationRow;
}

export async function seedFacility(context: SeedContext): Promise<SeededFacility> {
  const createdAt = context.currentTime;
  const facility = await insertRow(context, facilities, {
    name: "Harbor Tower",
    timezone: SAMPLE_TIMEZONE,
    inviteCode: generateInviteCode(),
    lockoutOnExpiry: true,
    minimumLiabilityAmount: 1_000_000,
    createdAt,
  });

  for (const role of ["admin", "security"] as const) {
    const user = await insertRow(context, users, { ...TEST_LOGINS[role], createdAt });
    await insertRow(context, facilityUsers, { facilityId: facility.id, userId: user.id, role });
  }

  const insertLocation = (name: string): Promise<LocationRow> =>
    insertRow(context, locations, {
      facilityId: facility.id,
      name,
      qrToken: generateQrToken(),
      lat: 40.7033,
      lng: -74.0107,
    });

  return {
    facility,
    loadingDock: await insertLocation("Loading dock"),
    lobby: await insertLocation("Lobby"),
  };
}
