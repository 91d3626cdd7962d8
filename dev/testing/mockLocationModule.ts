import * as Location from "expo-location";

function buildPermission(status, details = {}) {
  return { status, granted: status === "granted", ...details };
}

/**
 * Gives the functions of a mocked expo-location one shared state, and returns that state.
 * `promptAnswer` is what the user chooses in each permission prompt.
 */
export function mockLocationModule(values = {}) {
  const state = {
    foregroundStatus: "granted",
    backgroundStatus: "granted",
    promptAnswer: "granted",
    accuracyDetails: {},
    areServicesEnabled: true,
    isUpdating: false,
    ...values,
  };

  Location.getForegroundPermissionsAsync.mockImplementation(async () =>
    buildPermission(state.foregroundStatus, state.accuracyDetails),
  );
  Location.getBackgroundPermissionsAsync.mockImplementation(async () =>
    buildPermission(state.backgroundStatus),
  );
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    state.foregroundStatus = state.promptAnswer;
    return buildPermission(state.foregroundStatus, state.accuracyDetails);
  });
  Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    state.backgroundStatus = state.promptAnswer;
    return buildPermission(state.backgroundStatus);
  });
  Location.hasServicesEnabledAsync.mockImplementation(async () => state.areServicesEnabled);
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => state.isUpdating);
  Location.startLocationUpdatesAsync.mockImplementation(async () => {
    state.isUpdating = true;
  });
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    state.isUpdating = false;
  });
  return state;
}
