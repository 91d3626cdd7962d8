import { SEND_PUSH_JOB, sendPush } from "../../modules/push/sendPush.js";
import { defineJobTask, type Task } from "../defineTask.js";
import { SEND_MAIL_JOB } from "../enqueueMail.js";

export const deliveryTasks: Task[] = [
  defineJobTask(SEND_MAIL_JOB, ({ mailGateway }, message) => mailGateway.sendMail(message)),
  defineJobTask(SEND_PUSH_JOB, sendPush),
];
