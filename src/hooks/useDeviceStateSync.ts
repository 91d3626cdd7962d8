import { setupListeners } from "@reduxjs/toolkit/query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { setOnline } from "../redux/connectionSlice";
import { useAppDispatch } from "../redux/hooks";

/** Reports network and foreground changes to the store, which refetches on both. */
export function useDeviceStateSync(): void {
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        function handleNetworkState({ isConnected = true }: NetworkState): void {
          dispatch(setOnline(isConnected));
          dispatch(isConnected ? onOnline() : onOffline());
        }

        void getNetworkStateAsync().then(handleNetworkState);
        const subscriptions = [
          addNetworkStateListener(handleNetworkState),
          AppState.addEventListener("change", (appState) =>
            dispatch(appState === "active" ? onFocus() : onFocusLost()),
          ),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
      }),
    [dispatch],
  );
}
