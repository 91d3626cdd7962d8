import dotenv from "dotenv";
import { createProductionOptions } from "./createProductionOptions.js";
import { startJobThread } from "./jobs/startJobThread.js";
import { runProcess } from "./runProcess.js";

dotenv.config({ quiet: true });
await runProcess(createProductionOptions(), startJobThread);
