import { string } from "yup";
import { i18n } from "../i18n/i18n";

const MAX_AMOUNT = 1_000_000_000;

const CURRENCY_PATTERN = /^(usd|us\$|\$)\s*|\s*(usd|\$|dollars|dólares)$/g;
const ZERO_CENTS_PATTERN = /^(?:([^.]+)\.00|([^,]+),00)$/;
/** Digits alone, or in groups of three with the same separator throughout. */
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([,.'’\s])\d{3}(?:\1\d{3})*)$/;
/** At most two decimals: `1,500k` could mean 1,500 or 1,500,000. */
const ABBREVIATION_PATTERN = /^(\d+(?:[.,]\d{1,2})?)\s*([a-zó]+)$/;

/** `mil` is absent because it means a thousand in Spanish and a million in English. */
const MULTIPLIERS = new Map([
  ["k", 1_000],
  ["thousand", 1_000],
  ["m", 1_000_000],
  ["mm", 1_000_000],
  ["million", 1_000_000],
  ["millón", 1_000_000],
  ["millones", 1_000_000],
]);

/** Parses typed text to whole dollars. Returns null when it is empty, ambiguous or out of range. */
export function parseAmount(text: string): number | null {
  const numberText = text.trim().toLowerCase().replace(CURRENCY_PATTERN, "");
  const amount = parseWholeNumber(numberText) ?? parseAbbreviation(numberText);
  return amount !== null && amount >= 1 && amount <= MAX_AMOUNT ? amount : null;
}

/** $2,000,000 in every language, as insurance certificates print it. */
export function formatAmount(amount: number): string {
  return `$${amount.toLocaleString("en-US")}`;
}

/** Validates a text field that is empty or holds an amount. Convert its value with parseAmount. */
export const optionalAmountSchema = string().test(
  "amount",
  () => i18n.t("documents.invalidAmount"),
  (text = "") => text.trim() === "" || parseAmount(text) !== null,
);

function parseWholeNumber(text: string): number | null {
  const dollarText = text.replace(ZERO_CENTS_PATTERN, "$1$2");
  return WHOLE_NUMBER_PATTERN.test(dollarText) ? Number(dollarText.replace(/\D/g, "")) : null;
}

function parseAbbreviation(text: string): number | null {
  const [, factorText = "", suffix = ""] = ABBREVIATION_PATTERN.exec(text) ?? [];
  const multiplier = MULTIPLIERS.get(suffix);
  return multiplier ? Math.round(Number(factorText.replace(",", ".")) * multiplier) : null;
}
