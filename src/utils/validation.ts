import { number, type NumberSchema, string } from "yup";
import { i18n } from "../i18n/i18n";

// Messages are functions, so that they use the language that is current when a form is validated.

export function getRequiredMessage(): string {
  return i18n.t("validation.required");
}

function getMaxLengthMessage({ max }: { max: number }): string {
  return i18n.t("validation.maxLength", { max });
}

export const requiredTextSchema = string().trim().required(getRequiredMessage);
export const nameSchema = requiredTextSchema.max(200, getMaxLengthMessage);
export const reasonSchema = requiredTextSchema.max(500, getMaxLengthMessage);

export const optionalEmailSchema = string()
  .trim()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/, {
    message: () => i18n.t("validation.email"),
    excludeEmptyString: true,
  });
export const emailSchema = optionalEmailSchema.required(getRequiredMessage);

/** Parses typed text, with a point or the decimal comma that some keypads offer instead. */
export function parseDecimal(text: string): number {
  return text.trim() === "" ? NaN : Number(text.replace(",", "."));
}

/** Validates a text field that holds a number from `min` to `max`. */
export function createNumberSchema(min: number, max: number): NumberSchema<number> {
  const getRangeMessage = (): string => i18n.t("validation.numberRange", { min, max });
  return number()
    .transform((_value, text) => parseDecimal(String(text)))
    .typeError(getRangeMessage)
    .required(getRequiredMessage)
    .min(min, getRangeMessage)
    .max(max, getRangeMessage);
}

export function createIntegerSchema(min: number, max: number): NumberSchema<number> {
  return createNumberSchema(min, max).integer(() => i18n.t("validation.wholeNumber"));
}
