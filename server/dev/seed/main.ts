import { inArray } from "drizzle-orm";
import { migrateDatabase } from "../../src/db/migrateDatabase.js";
import { users } from "../../src/db/schema/users.js";
import { DiskFileGateway } from "../../src/gateways/files/DiskFileGateway.js";
import { createLogger } from "../../src/logger.js";
import { devConfig } from "../devConfig.js";
import { openDevDatabase } from "../openDevDatabase.js";
import { printQrTokens } from "../printQrTokens.js";
import { seedSampleData } from "./seedSampleData.js";
import { TEST_LOGINS } from "./testLogins.js";

const database = await openDevDatabase(createLogger("warn"));
await migrateDatabase(database);

const testEmails = Object.values(TEST_LOGINS).map(({ email }) => email);
if ((await database.$count(users, inArray(users.email, testEmails))) > 0) {
  console.log("A test login already exists, so no sample data was added.");
} else {
  await seedSampleData(database, new DiskFileGateway(devConfig.STORAGE_DIRECTORY), new Date());
  console.log("Added the sample facility. `npm run dev` prints the code for each sign-in.");
}
console.table(TEST_LOGINS);
await printQrTokens(database);
await database.$client.end();
