import { Camera, type PermissionResponse } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

type CameraAccess = "pending" | "granted" | "denied";

/** Requests the camera permission once, and rechecks it when the user returns from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, setPermission] = useState<PermissionResponse>();
  const isDenied = permission?.granted === false;

  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(setPermission);
  }, []);

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void Camera.getCameraPermissionsAsync().then(setPermission);
    });
    return () => subscription.remove();
  }, [isDenied]);

  if (!permission) return "pending";
  return isDenied ? "denied" : "granted";
}
