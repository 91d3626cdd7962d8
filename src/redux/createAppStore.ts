import { configureStore, type Store } from "@reduxjs/toolkit";
import { type Persistor, persistStore } from "redux-persist";
import { baseApi } from "../api/baseApi";
import { createApiClient } from "../api/createApiClient";
import { i18n } from "../i18n/i18n";
import type { AppServices } from "../services/AppServices";
import { showInfoToast } from "../services/toast";
import { queryCacheMiddleware } from "./queryCache";
import { createQueueMiddleware } from "./queue/createQueueMiddleware";
import { type AppDispatch, rootReducer, type RootState, type Services } from "./rootReducer";
import { endSession, refreshAccount } from "./sessionThunks";

export interface AppStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
  services: Services;
}

export function createAppStore(appServices: AppServices): AppStore {
  const apiClient = createApiClient({
    baseUrl: appServices.apiUrl,
    getSession: () => store.getState().session,
    onUnauthorized: () => {
      showInfoToast(i18n.t("errors.unauthenticated"));
      void store.dispatch(endSession());
    },
    onForbidden: () => {
      showInfoToast(i18n.t("errors.forbidden"));
      void store.dispatch(refreshAccount());
    },
    onSlowRequest: () => showInfoToast(i18n.t("common.slowRequest")),
  });
  const services: Services = { ...appServices, apiClient };

  const store: AppStore["store"] = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole query cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(queryCacheMiddleware, baseApi.middleware, createQueueMiddleware()),
  });
  const persistor = persistStore(store);

  return { store, persistor, services };
}
