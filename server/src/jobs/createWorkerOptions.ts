import { Logger as WorkerLogger, type RunnerOptions, type TaskList } from "graphile-worker";
import type { Dependencies } from "../dependencies.js";
import { redactError } from "../logger.js";
import { tasks } from "./tasks/index.js";

const LOG_LEVELS = { error: "error", warning: "warn", info: "debug", debug: "trace" } as const;

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const { database, logger } = dependencies;
  return {
    pgPool: database.$client,
    taskList: createTaskList(dependencies),
    logger: new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    noHandleSignals: true,
  };
}

function createTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = (payload): Promise<void> =>
      task.run(dependencies, payload).catch((error: unknown) => {
        // The worker logs and stores the message.
        throw redactError(error);
      });
  }
  return taskList;
}
