import { takeSignInCode } from "./mailbox";

/** Creates an account through the sign-in screens, and stops at the onboarding choices. */
export async function signUpUser(page, email: string, fullName: string) {
  await page.getByLabel("Work email").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Sign-in code").fill(await takeSignInCode(email));
  await page.getByLabel("Your name").fill(fullName);
  await page.getByRole("button", { name: "Continue" }).click();
}
