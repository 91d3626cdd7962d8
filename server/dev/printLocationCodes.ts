import { migrateDatabase } from "../src/db/migrateDatabase.js";
import { createLogger } from "../src/logger.js";
import { openDevDatabase } from "./openDevDatabase.js";
import { printQrTokens } from "./printQrTokens.js";

const database = await openDevDatabase(createLogger("warn"));
await migrateDatabase(database);
await printQrTokens(database);
await database.$client.end();
