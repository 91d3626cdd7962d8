import { deleteExpiredAuthRows } from "../../modules/auth/queries.js";
import { SEND_SIGN_IN_CODE_JOB, sendSignInCode } from "../../modules/auth/sendSignInCode.js";
import { defineJobTask, defineScheduledTask, type Task } from "../defineTask.js";

export const authTasks: Task[] = [
  defineJobTask(SEND_SIGN_IN_CODE_JOB, sendSignInCode),
  defineScheduledTask("delete_expired_auth_rows", "7 * * * *", ({ database, clock }) =>
    deleteExpiredAuthRows(database, clock.getCurrentTime()),
  ),
];
