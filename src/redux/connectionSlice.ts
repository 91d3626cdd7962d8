import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true, isSocketConnected: false },
  reducers: {
    setOnline: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
    setSocketConnected: (state, { payload }: PayloadAction<boolean>) => {
      state.isSocketConnected = payload;
    },
  },
  selectors: {
    /** The device has a network. The server may still be unreachable. */
    selectIsOnline: (state): boolean => state.isOnline,
    /** Realtime events are arriving. */
    selectIsConnected: (state): boolean => state.isOnline && state.isSocketConnected,
  },
});

export const { setOnline, setSocketConnected } = connectionSlice.actions;
export const { selectIsOnline, selectIsConnected } = connectionSlice.selectors;
