import type { NotificationText } from "../NotificationText.js";

interface EmployeeParams {
  employeeName: string;
  vendorName: string;
}

interface CrewParams {
  employeeCount: number;
  vendorName: string;
}

export const employees = {
  templateFileName: "employees.csv",
  templateHeaders: ["Name", "Email", "Group"],
};

export const employeeNotifications = {
  employee_submitted: ({ employeeName, vendorName }: EmployeeParams): NotificationText => ({
    title: "Employee to review",
    body: `${vendorName} submitted ${employeeName} for approval.`,
  }),
  crew_submitted: ({ employeeCount, vendorName }: CrewParams): NotificationText => ({
    title: "Employees to review",
    body: `${vendorName} submitted ${employeeCount} employees for approval.`,
  }),
  employee_identity_changed: ({ employeeName, vendorName }: EmployeeParams): NotificationText => ({
    title: "Approval needed again",
    body: `The name or portrait of ${employeeName} of ${vendorName} changed. Entry needs a new approval.`,
  }),
};
