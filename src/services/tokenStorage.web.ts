import AsyncStorage from "@react-native-async-storage/async-storage";

const TOKEN_KEY = "sessionToken";

export function readToken(key = TOKEN_KEY): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

export function writeToken(token: string, key = TOKEN_KEY): Promise<void> {
  return AsyncStorage.setItem(key, token);
}

export function deleteToken(key = TOKEN_KEY): Promise<void> {
  return AsyncStorage.removeItem(key);
}
