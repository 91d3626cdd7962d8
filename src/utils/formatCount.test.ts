import { formatCount } from "./formatCount";

it.each([
  [99, "99"],
  [100, "99+"],
])("formats %i as %s", (count, expectedText) => {
  expect(formatCount(count)).toBe(expectedText);
});
