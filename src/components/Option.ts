/** One choice of a filter, picker or radio list. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
