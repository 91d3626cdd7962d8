import type { ImageSource } from "expo-image";
import { useMemo } from "react";
import { buildAuthHeaders } from "../api/createApiClient";
import { useAppSelector } from "../redux/hooks";
import { selectMembershipId, selectToken } from "../redux/sessionSlice";
import { useServices } from "./useServices";

/** An expo-image source for an API `path` that requires the session's credentials. */
export function useAuthorizedImageSource(path: string): ImageSource {
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  const membershipId = useAppSelector(selectMembershipId);

  return useMemo(
    () => ({ uri: apiUrl + path, headers: buildAuthHeaders({ token, membershipId }) }),
    [apiUrl, path, token, membershipId],
  );
}
