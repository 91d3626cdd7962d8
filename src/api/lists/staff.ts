import type { Invitation, StaffMember } from "../generated";
import { useCompleteList } from "../listQueries";
import type { ListResult } from "../QueryResult";

/** A facility's admins and security officers, or a vendor's admins. */
export function useStaffList(): ListResult<StaffMember> {
  return useCompleteList({ url: "/staff", entityTypes: ["staff"] });
}

export function useStaffInvitationList(): ListResult<Invitation> {
  return useCompleteList({ url: "/invitations", entityTypes: ["staff"] });
}
