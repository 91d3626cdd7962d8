import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Reducer } from "@reduxjs/toolkit";
import { type PersistConfig, persistReducer, type PersistState } from "redux-persist";

/** Stores a slice in AsyncStorage under its own key. */
export function persistSlice<State>(
  reducer: Reducer<State>,
  config: Omit<PersistConfig<State>, "storage">,
): Reducer<State & { _persist: PersistState }> {
  // With a timeout, a slow read would count as empty storage, which would then be overwritten.
  return persistReducer({ ...config, storage: AsyncStorage, timeout: 0 }, reducer);
}
