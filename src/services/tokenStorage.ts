import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "sessionToken";

/** Lets the background location task read the token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Rejects on an iPhone that has not been unlocked since it started. */
export function readToken(key = TOKEN_KEY): Promise<string | null> {
  return SecureStore.getItemAsync(key, OPTIONS);
}

export function writeToken(token: string, key = TOKEN_KEY): Promise<void> {
  return SecureStore.setItemAsync(key, token, OPTIONS);
}

export function deleteToken(key = TOKEN_KEY): Promise<void> {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}
