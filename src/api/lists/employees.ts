import type { Employee, ListEmployeesApiArg, ListUnsubmittedEmployeesApiArg } from "../generated";
import { type ListOptions, useCompleteList, usePagedList } from "../listQueries";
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

/** Complete, so that Select all covers every employee. */
export function useUnsubmittedEmployeeList(
  params: ListUnsubmittedEmployeesApiArg,
): ListResult<Employee> {
  return useCompleteList({
    url: "/employees/unsubmitted",
    params,
    entityTypes: ["employee", "group"],
  });
}
