import type * as english from "../en/employees.js";

export const employeeNotifications: typeof english.employeeNotifications = {};
