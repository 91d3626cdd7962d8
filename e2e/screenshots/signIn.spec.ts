import { generateEmail } from "../support/apiUsers";
import { defineScenes } from "../support/defineScenes";
import { API_URL } from "../support/environment";

async function requestCode(page) {
  await page.getByLabel("Work email").fill(generateEmail("dana"));
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Sign-in code").fill("481");
}

defineScenes("sign-in", [
  {
    name: "email",
    isMain: true,
    prepare: (page) => page.getByLabel("Work email").fill("dana@example.com"),
  },
  { name: "code", prepare: requestCode },
  {
    name: "wrong-code",
    prepare: async (page) => {
      await requestCode(page);
      await page.getByLabel("Sign-in code").fill("000000");
      await page.getByText("That code is wrong").waitFor();
    },
  },
  {
    name: "account-error",
    user: "security",
    prepare: async (page) => {
      await page.route(`${API_URL}/me`, (route) => route.abort());
      await page.addInitScript(() => localStorage.removeItem("persist:session"));
      await page.reload();
    },
  },
]);
