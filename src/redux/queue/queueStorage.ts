import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueuedRequest } from "./QueuedRequest";

// Browser tabs share the storage. With one key for the whole queue, they would overwrite each other.
const KEY_PREFIX = "queuedRequest:";

export function storeRequest(request: QueuedRequest): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + request.id, JSON.stringify(request));
}

export function deleteStoredRequest(requestId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + requestId);
}

export async function isRequestStored(requestId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(KEY_PREFIX + requestId)) !== null;
}

/** Oldest first. */
export async function listStoredRequests(): Promise<QueuedRequest[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const jsonValues = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return jsonValues
    .flatMap((json): QueuedRequest[] => (json ? [JSON.parse(json)] : []))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}
