/** Returns the `data` of a Mantine select or segmented control, in the order of `labelByValue`. */
export function listOptions<Value extends string>(
  labelByValue: Record<Value, string>,
): { value: Value; label: string }[] {
  // `Object.keys` widens the key type to string.
  const values = Object.keys(labelByValue) as Value[];
  return values.map((value) => ({ value, label: labelByValue[value] }));
}
