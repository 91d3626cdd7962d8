import type { Employee, ListEmployeesApiArg, ListUnsubmittedEmployeesApiArg } from "../generated";
import { type ListOptions, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useEmployeeList(
  params: ListEmployeesApiArg = {},
  options?: ListOptions,
): ListResult<Employee> {
  return usePagedList(
    { url: "/employees", params, entityTypes: ["employee", "group", "vendor"] },
    options,
  );
}

export function useUnsubmittedEmployeeList(
  params: ListUnsubmittedEmployeesApiArg,
): ListResult<Employee> {
  return usePagedList({
    url: "/employees/unsubmitted",
    params,
    entityTypes: ["employee", "group"],
  });
}
