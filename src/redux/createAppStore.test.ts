import Toast from "react-native-toast-message";
import { buildAccount } from "../../dev/records/account";
import { server } from "../../dev/testing/server";
import { createTestStore } from "../../dev/testing/testStore";
import { api } from "../api/generated";

it.each([
  { elapsedMs: 14_999, expectedMessages: [] },
  { elapsedMs: 15_000, expectedMessages: ["This is taking longer than usual. Still trying…"] },
])(
  "shows $expectedMessages.length toasts for a call pending for $elapsedMs ms",
  async ({ elapsedMs, expectedMessages }) => {
    const { store } = await createTestStore({ account: buildAccount() });
    const showToast = jest.spyOn(Toast, "show");
    server.setPending("getLocation");
    jest.useFakeTimers({ doNotFake: ["nextTick", "setInterval", "clearInterval"] });

    store.dispatch(api.endpoints.getLocation.initiate({ id: "location-1" }));
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(showToast.mock.calls.map(([{ text1 }]) => text1)).toEqual(expectedMessages);
  },
);
