import type * as english from "../en/employees.js";

export const employees: typeof english.employees = {
  templateFileName: "empleados.csv",
  templateHeaders: ["Nombre", "Correo", "Grupo"],
};

export const employeeNotifications: typeof english.employeeNotifications = {
  employee_submitted: ({ employeeName, vendorName }) => ({
    title: "Empleado por revisar",
    body: `${vendorName} envió a ${employeeName} para su aprobación.`,
  }),
  crew_submitted: ({ employeeCount, vendorName }) => ({
    title: "Empleados por revisar",
    body: `${vendorName} envió a ${employeeCount} empleados para su aprobación.`,
  }),
  employee_identity_changed: ({ employeeName, vendorName }) => ({
    title: "Se necesita una nueva aprobación",
    body: `Cambió el nombre o el retrato de ${employeeName}, de ${vendorName}. Para entrar necesita una nueva aprobación.`,
  }),
};
