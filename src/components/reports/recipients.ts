import { string } from "yup";
import { i18n } from "../../i18n/i18n";
import { emailSchema } from "../../utils/validation";

const MAX_RECIPIENT_COUNT = 20;

/** Splits typed or pasted addresses at commas, semicolons and white space. */
export function parseRecipients(text = ""): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

/** Validates a text field that is empty or holds addresses. Convert its value with parseRecipients. */
export const recipientsSchema = string()
  .test("addresses", (text, { createError }) => {
    const address = parseRecipients(text).find((email) => !emailSchema.isValidSync(email));
    return (
      address === undefined ||
      createError({ message: () => i18n.t("reports.email.invalidAddress", { address }) })
    );
  })
  .test(
    "maxCount",
    () => i18n.t("reports.email.tooManyRecipients", { max: MAX_RECIPIENT_COUNT }),
    (text) => parseRecipients(text).length <= MAX_RECIPIENT_COUNT,
  );
