import type { Employee, EmployeeFacility, Group } from "../../src/api/generated";

export function buildEmployeeFacility(values: Partial<EmployeeFacility> = {}): EmployeeFacility {
  return {
    facilityId: "facility-1",
    name: "Harbor Tower",
    status: "approved",
    reason: null,
    ...values,
  };
}

export function buildEmployee(values: Partial<Employee> = {}): Employee {
  return {
    id: "employee-1",
    fullName: "Marisol Vega",
    vendorId: "vendor-1",
    vendorName: "Brightline Cleaning",
    groupId: "group-1",
    groupName: "Day crew",
    portraitId: "portrait-1",
    status: "approved",
    reason: null,
    email: "marisol@example.com",
    hasAccount: true,
    facilities: [buildEmployeeFacility()],
    ...values,
  };
}

export function buildGroup(values: Partial<Group> = {}): Group {
  return {
    id: "group-1",
    vendorId: "vendor-1",
    name: "Day crew",
    active: true,
    employeeCount: 1,
    ...values,
  };
}
