import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";
import type { AppServices } from "../services/AppServices";
import { connectionSlice } from "./connectionSlice";
import { persistSlice } from "./persistSlice";
import { preferencesSlice } from "./preferencesSlice";
import { persistedApiReducer } from "./queryCache";
import { queueSlice } from "./queue/queueSlice";
import { sessionSlice } from "./sessionSlice";

export const rootReducer = combineReducers({
  api: persistedApiReducer,
  connection: connectionSlice.reducer,
  preferences: persistSlice(preferencesSlice.reducer, { key: "preferences" }),
  // The requests are stored by queue/queueStorage.
  queue: queueSlice.reducer,
  // The token is stored by services/tokenStorage.
  session: persistSlice(sessionSlice.reducer, { key: "session", blacklist: ["token"] }),
});

/** The entry point's services and the API client built from them. Also the thunk argument. */
export interface Services extends AppServices {
  apiClient: AxiosInstance;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;
