import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { SignInScreen } from "./SignInScreen";

async function submitEmail(email) {
  await fillField("Work email", email);
  await pressButton("Send code");
}

it("requests a code and opens the code screen", async () => {
  server.setResponse("requestSignInCode");
  const { onNavigate } = await renderScreen(SignInScreen);

  await submitEmail(" dana@example.com ");

  expect((await waitForRequest("requestSignInCode")).body).toEqual({
    email: "dana@example.com",
    locale: "en",
  });
  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith("VerifyCode", { email: "dana@example.com" }),
  );
});

it("refuses a malformed address without a request", async () => {
  await renderScreen(SignInScreen);

  await submitEmail("dana@example");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(server.listRequests("requestSignInCode")).toEqual([]);
});

it("keeps the address when the server is unreachable", async () => {
  await renderScreen(SignInScreen);
  server.setReachable(false);

  await submitEmail("dana@example.com");

  expect(await screen.findByText("No connection — try again")).toBeOnTheScreen();
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue("dana@example.com");
});

it("says when a rate limit ends", async () => {
  server.setError("requestSignInCode", 429, {
    code: "rate_limited",
    details: { retryAfterMinutes: 12 },
  });
  await renderScreen(SignInScreen);

  await submitEmail("dana@example.com");

  expect(await screen.findByText("Too many attempts. Try again in 12 min.")).toBeOnTheScreen();
});
