import { useEffect } from "react";
import { addTagTypes, api } from "../api/generated";
import { selectIsOnline, setSocketConnected } from "../redux/connectionSlice";
import { useAppDispatch, useAppSelector } from "../redux/hooks";
import { selectMembershipId, selectToken } from "../redux/sessionSlice";
import { refreshAccount } from "../redux/sessionThunks";
import { connectRealtime } from "../services/realtime";
import { useServices } from "./useServices";

/** Refetches the queries on screen when the server reports that their entities changed. */
export function useRealtimeSync(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  const membershipId = useAppSelector(selectMembershipId);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (!token || !isOnline) return;

    return connectRealtime(
      apiUrl,
      { token, membershipId },
      {
        onConnect: () => {
          dispatch(setSocketConnected(true));
          // Events emitted while the socket was disconnected are lost.
          dispatch(api.util.invalidateTags([...addTagTypes]));
        },
        onDisconnect: () => dispatch(setSocketConnected(false)),
        onRejection: () => dispatch(refreshAccount()),
        onChange: (entityTypes) => dispatch(api.util.invalidateTags(entityTypes)),
      },
    );
  }, [apiUrl, dispatch, isOnline, membershipId, token]);
}
