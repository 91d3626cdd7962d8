import { screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { VerifyCodeScreen } from "./VerifyCodeScreen";

const params = { email: "dana@example.com" };

it("offers one field that the phone can autofill with the whole code", async () => {
  await renderScreen(VerifyCodeScreen, { params });

  expect(screen.getByLabelText("Sign-in code").props).toMatchObject({
    autoComplete: "one-time-code",
    maxLength: 6,
  });
});

it("submits a pasted code without a further press", async () => {
  server.setResponse("verifySignInCode", { token: "new-token" });
  await renderScreen(VerifyCodeScreen, { params });

  await fillField("Sign-in code", "481516");

  expect((await waitForRequest("verifySignInCode")).body).toMatchObject({
    ...params,
    code: "481516",
  });
});

it("stores the token so that a locked phone can read it", async () => {
  server.setResponse("verifySignInCode", { token: "new-token" });
  await renderScreen(VerifyCodeScreen, { params });

  await fillField("Sign-in code", "481516");

  await waitFor(() =>
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "new-token", {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  );
});

it("explains a wrong code", async () => {
  server.setError("verifySignInCode", 400, {
    code: "invalid_code",
    fields: { code: "is incorrect" },
  });
  await renderScreen(VerifyCodeScreen, { params });

  await fillField("Sign-in code", "000000");

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

it("requests a new code for the same address", async () => {
  server.setResponse("requestSignInCode");
  await renderScreen(VerifyCodeScreen, { params });

  await pressButton("Send a new code");

  expect(await screen.findByText("We sent you a new code")).toBeOnTheScreen();
  expect(server.listRequests("requestSignInCode")).toMatchObject([{ body: params }]);
});
