import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure } from "@testing-library/react-native";
import { i18n } from "../../src/i18n/i18n";
import { deleteToken } from "../../src/services/tokenStorage";
import { server } from "./server";
import { disposeTestStores } from "./testStore";

jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 10_000 });

// Responses arrive over a real socket, so the updates that they cause cannot be wrapped in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The test renderer has no native view handles, which every opened sheet would report.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...details);
};

// A new port keeps a late request of one test from being recorded by the next.
beforeEach(() => server.start());

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  jest.spyOn(Date, "now").mockRestore();
  await disposeTestStores();
  await Promise.all([
    server.stop(),
    AsyncStorage.clear(),
    deleteToken(),
    i18n.changeLanguage("en"),
  ]);
  server.reset();
});
