import { eq } from "drizzle-orm";
import type { Database } from "../src/db/client.js";
import { facilities } from "../src/db/schema/facilities.js";
import { locations } from "../src/db/schema/locations.js";

export async function printQrTokens(database: Database): Promise<void> {
  const rows = await database
    .select({ facilityName: facilities.name, name: locations.name, qrToken: locations.qrToken })
    .from(locations)
    .innerJoin(facilities, eq(facilities.id, locations.facilityId))
    .orderBy(facilities.name, locations.name);

  console.log("Location codes, for pasting into the scanner:");
  for (const { facilityName, name, qrToken } of rows) {
    console.log(`  ${facilityName}, ${name}: ${qrToken}`);
  }
}
