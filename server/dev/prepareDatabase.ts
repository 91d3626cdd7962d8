import { createLogger } from "../src/logger.js";
import { openDevDatabase } from "./openDevDatabase.js";

const database = await openDevDatabase(createLogger("warn"));
await database.$client.end();
