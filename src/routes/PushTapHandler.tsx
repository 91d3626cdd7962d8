import { useEffect, useEffectEvent, useRef } from "react";
import { useMarkNotificationReadMutation } from "../api/generated";
import { useMembership } from "../hooks/useMembership";
import { useOpenDesk } from "../hooks/useOpenDesk";
import { useOpenSubject } from "../hooks/useOpenSubject";
import { useServices } from "../hooks/useServices";
import { useAppDispatch, useAppSelector } from "../redux/hooks";
import { selectAccount, setMembershipId } from "../redux/sessionSlice";
import type { PushData } from "../services/push/PushService";

/** Opens the subject of a tapped push, after switching to the membership that it was sent to. */
export function PushTapHandler(): null {
  const dispatch = useAppDispatch();
  const { pushService } = useServices();
  const account = useAppSelector(selectAccount);
  const membership = useMembership();
  const openPush = useOpenPush();
  const [markRead] = useMarkNotificationReadMutation();
  const deferredTapRef = useRef<PushData>(null);

  const handleTap = useEffectEvent((data: PushData) => {
    deferredTapRef.current = null;
    if (data.membershipId === membership.id) {
      void markRead({ id: data.notificationId });
      openPush(data);
    } else if (account?.memberships.some(({ id }) => id === data.membershipId)) {
      deferredTapRef.current = data;
      dispatch(setMembershipId(data.membershipId));
    }
  });

  useEffect(() => {
    if (deferredTapRef.current) handleTap(deferredTapRef.current);
  }, [membership.id]);

  useEffect(() => pushService.addTapListener((data) => handleTap(data)), [pushService]);

  return null;
}

/** An officer answers an arrival at the desk; every other push opens what its alert row opens. */
function useOpenPush(): (data: PushData) => void {
  const { role } = useMembership();
  const openDesk = useOpenDesk();
  const openSubject = useOpenSubject();

  return (data) => {
    const isArrival = data.kind === "entry_request" || data.kind === "alarm";
    if (isArrival && role === "security") openDesk(data.subjectId);
    else openSubject(data);
  };
}
