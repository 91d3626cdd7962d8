import AsyncStorage from "@react-native-async-storage/async-storage";

const TOKEN_KEY = "sessionToken";

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return AsyncStorage.setItem(TOKEN_KEY, token);
}

export function deleteToken(): Promise<void> {
  return AsyncStorage.removeItem(TOKEN_KEY);
}
