import { useNavigation } from "@react-navigation/native";
import type { Membership } from "../api/generated";
import { useAppDispatch, useAppSelector } from "../redux/hooks";
import { selectMembershipId, setMembershipId } from "../redux/sessionSlice";
import { refreshAccount } from "../redux/sessionThunks";

type MembershipKey = Pick<Membership, "organizationId" | "role">;

/** Switches the app to a membership that the server has just created. */
export function useOpenMembership(): (key: MembershipKey) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const currentMembershipId = useAppSelector(selectMembershipId);

  return async (key) => {
    const account = await dispatch(refreshAccount());
    const membership = account?.memberships.find(
      ({ organizationId, role }) => organizationId === key.organizationId && role === key.role,
    );

    if (membership && membership.id !== currentMembershipId) {
      dispatch(setMembershipId(membership.id));
    } else if (navigation.canGoBack()) {
      // Without a switch the form would stay open, and submitting it again would create a duplicate.
      navigation.goBack();
    }
  };
}
