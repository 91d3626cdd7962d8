import { renderAsync, screen } from "@testing-library/react-native";
import { App } from "../App";
import { pressButton } from "../dev/testing/interactions";
import { server } from "../dev/testing/server";
import { createTestServices } from "../dev/testing/testServices";
import { readToken, writeToken } from "./services/tokenStorage";

it("opens on the sign-in screen without a stored token", async () => {
  await renderAsync(<App services={createTestServices()} />);

  expect(await screen.findByLabelText("Work email")).toBeOnTheScreen();
});

it("signs out when the server rejects the stored token", async () => {
  await writeToken("revoked-token");
  server.setError("getAccount", 401, { code: "unauthenticated" });

  await renderAsync(<App services={createTestServices()} />);

  expect(await screen.findByLabelText("Work email")).toBeOnTheScreen();
  expect(await readToken()).toBeNull();
});

it("offers to sign out when the account cannot be loaded", async () => {
  await writeToken("valid-token");
  server.setError("getAccount", 500, { code: "internal_error" });
  await renderAsync(<App services={createTestServices()} />);

  await pressButton("Sign out");

  expect(await screen.findByLabelText("Work email")).toBeOnTheScreen();
});
