export function findEmployee<Employee extends { fullName: string }>(
  employees: Employee[],
  fullName: string,
): Employee {
  const employee = employees.find((candidate) => candidate.fullName === fullName);
  if (!employee) throw new Error(`SAMPLE_VENDORS has no employee with fullName ${fullName}`);
  return employee;
}
