export const employeeNotifications = {};
