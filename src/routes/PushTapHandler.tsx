import { useEffect, useEffectEvent, useRef } from "react";
import { useMarkNotificationReadMutation } from "../api/generated";
import { useMembership } from "../hooks/useMembership";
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
  const openSubject = useOpenSubject();
  const [markRead] = useMarkNotificationReadMutation();
  const deferredTapRef = useRef<PushData>(null);

  const handleTap = useEffectEvent((data: PushData) => {
    deferredTapRef.current = null;
    if (data.membershipId === membership.id) {
      void markRead({ id: data.notificationId });
      openSubject(data);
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
