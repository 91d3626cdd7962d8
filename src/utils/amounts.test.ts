import { formatAmount, optionalAmountSchema, parseAmount } from "./amounts";

it.each([
  "2,000,000",
  "$2000000",
  "2.000.000",
  "2 000 000",
  "2,000,000.00",
  "2.000.000,00",
  " $ 2,000,000 ",
  "2000000 USD",
  "2M",
  "$2 million",
  "2 millones",
  "2000k",
])("parses %j as 2000000", (text) => {
  expect(parseAmount(text)).toBe(2_000_000);
});

it.each(["1.1M", "1,1m"])("parses the decimal in %j", (text) => {
  expect(parseAmount(text)).toBe(1_100_000);
});

it.each(["2,000,00", "2.000,000", "20,00,000", "2.5", "1,500k", "2 mil", "2,000,000.50"])(
  "refuses the ambiguous %j",
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

it.each(["", "0", "-5", "2e6", "two million", "€2000000", "1000000001"])("refuses %j", (text) => {
  expect(parseAmount(text)).toBeNull();
});

it("formats an amount with a dollar sign and grouping", () => {
  expect(formatAmount(2_000_000)).toBe("$2,000,000");
});

it.each([
  ["", true],
  ["2M", true],
  ["2,00,0", false],
])("validates the field value %j as %s", (text, expected) => {
  expect(optionalAmountSchema.isValidSync(text)).toBe(expected);
});
