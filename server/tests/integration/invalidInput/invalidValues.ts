import fc from "fast-check";

const SEED = 20_270_111;
const RANDOM_VALUE_COUNT = 3;
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const WRONG_TYPES = [null, "", { key: "value" }, [[]]];
const TEXTS = ["a\0b", "\ud800", "%_\\'\"&|!(:*", "x".repeat(8000)];
const DATES = ["2027-02-30", "0000-01-01", "1900-01-01", "2999-12-31", "9999-12-31"];
const NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, "NaN"];
const TIMES = ["24:00", "12:60"];
/** 02:30 does not exist in New York on March 14, 2027. */
const LOCAL_TIMES = [
  ...DATES.map((date) => `${date}T23:59`),
  "2027-03-14T02:30",
  "2027-01-11T24:00",
];
const INSTANTS = DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59-23:59`]);
const CURSORS = ["\0", "1e30", "9007199254740991", "2027-02-30", "0000-01-01T00:00:00Z"].map(
  (sortValue) => Buffer.from(UNKNOWN_ID + sortValue).toString("base64url"),
);

function listEdgeValues(name, { type, format, enum: options }, validValue) {
  if (type === "number" || type === "integer") return NUMBERS;
  if (type === "array") return [[], Array(2).fill(validValue[0]), Array(101).fill(validValue[0])];
  if (type !== "string" || options) return ["\0", "constructor"];
  if (format === "uuid") return ["\0", UNKNOWN_ID];
  if (format === "date") return DATES;
  if (format === "date-time") return INSTANTS;
  if (name.endsWith("Local")) return LOCAL_TIMES;
  if (name.endsWith("Time")) return TIMES;
  return name === "cursor" ? CURSORS : TEXTS;
}

/** Values that break `schema` or lie at its edges. The random ones are the same on every run. */
export function listInvalidValues({ keys, schema }, validValue, fieldIndex) {
  const randomValues = fc.sample(
    fc.oneof(fc.string({ unit: "binary" }), fc.double(), fc.jsonValue({ maxDepth: 2 })),
    { seed: SEED + fieldIndex, numRuns: RANDOM_VALUE_COUNT },
  );
  return [
    ...listEdgeValues(String(keys.at(-1)), schema, validValue),
    ...WRONG_TYPES,
    ...randomValues,
  ];
}
