import AsyncStorage from "@react-native-async-storage/async-storage";
import * as ImagePicker from "expo-image-picker";
import type { PickedFile } from "./filePicker";

const REQUESTER_STORAGE_KEY = "photoRequester";

export type PhotoSource = "camera" | "library";

export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const { granted } =
    source === "camera"
      ? await ImagePicker.requestCameraPermissionsAsync()
      : await ImagePicker.requestMediaLibraryPermissionsAsync();
  return granted;
}

/** Returns null when the user cancels. `requesterKey` identifies the form for takePendingPhoto. */
export async function pickPhoto(
  source: PhotoSource,
  requesterKey: string,
  options?: ImagePicker.ImagePickerOptions,
): Promise<PickedFile | null> {
  await AsyncStorage.setItem(REQUESTER_STORAGE_KEY, requesterKey);
  const launchPicker =
    source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  return convertResult(await launchPicker({ mediaTypes: "images", ...options }));
}

/**
 * Android may kill the app while the camera is open. Returns the photo taken then, once, and only
 * to the form that asked for it.
 */
export async function takePendingPhoto(requesterKey: string): Promise<PickedFile | null> {
  if ((await AsyncStorage.getItem(REQUESTER_STORAGE_KEY)) !== requesterKey) return null;

  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? convertResult(result) : null;
}

function convertResult({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? "photo.jpg",
    mimeType: asset.mimeType ?? "image/jpeg",
  };
}
