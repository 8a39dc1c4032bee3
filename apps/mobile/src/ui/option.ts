export type Option<Value> = { value: Value; label: string; description?: string };

/** Returns one option per entry of `labelByValue`, in its order. */
export function toOptions<Value extends string>(
  labelByValue: Record<Value, string>,
  descriptionByValue?: Record<Value, string>,
): Option<Value>[] {
  // `Object.keys` widens the key type to `string`.
  const values = Object.keys(labelByValue) as Value[];
  return values.map((value) => ({
    value,
    label: labelByValue[value],
    description: descriptionByValue?.[value],
  }));
}

export function toNumberOptions(values: readonly number[]): Option<number>[] {
  return values.map((value) => ({ value, label: String(value) }));
}
