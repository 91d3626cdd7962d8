import { modelName, osVersion } from "expo-device";
import { useEffect } from "react";
import { useRegisterPushTokenMutation } from "../api/generated";
import { selectIsOnline } from "../redux/connectionSlice";
import { useAppSelector } from "../redux/hooks";
import { selectMembershipId, selectToken } from "../redux/sessionSlice";
import { useForegroundTime } from "./useForegroundTime";
import { useServices } from "./useServices";

export function usePushRegistration(): void {
  const { pushService } = useServices();
  const sessionToken = useAppSelector(selectToken);
  const hasMembership = useAppSelector(selectMembershipId) !== null;
  const isOnline = useAppSelector(selectIsOnline);
  const foregroundTime = useForegroundTime();
  const [registerPushToken] = useRegisterPushTokenMutation();

  // Only a member receives alerts, so the prompt does not interrupt onboarding.
  useEffect(() => {
    if (sessionToken && hasMembership) void pushService.requestPermission();
  }, [hasMembership, pushService, sessionToken]);

  // Repeating this on each foreground covers a failed attempt and a token that the system rotated.
  useEffect(() => {
    if (!sessionToken || !isOnline) return;
    void pushService.getDeviceToken().then((deviceToken) => {
      if (!deviceToken) return;
      void registerPushToken({ pushTokenInput: { ...deviceToken, modelName, osVersion } });
    });
  }, [foregroundTime, isOnline, pushService, registerPushToken, sessionToken]);
}
