import { generateEmail } from "../support/apiUsers";
import { takeSignInCode } from "../support/mailbox";
import { expect, test } from "../support/test";

test("a wrong sign-in code is refused beside its field", async ({ openApp }) => {
  const email = generateEmail("dana");
  const page = await openApp();
  await page.getByLabel("Work email").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  const code = await takeSignInCode(email);

  await page.getByLabel("Sign-in code").fill(code === "000000" ? "000001" : "000000");

  await expect(page.getByRole("alert")).toContainText("That code is wrong or has expired");
});
