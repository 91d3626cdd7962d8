import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "hasSeenLocationDisclosure";

export async function hasSeenDisclosure(): Promise<boolean> {
  return (await AsyncStorage.getItem(STORAGE_KEY)) !== null;
}

export function markDisclosureSeen(): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, "true");
}
