import {
  convertFromMetric,
  convertToMetric,
  type DistanceUnit,
  type LoadUnit,
} from '@coached/domain/units';

/**
 * Converts a field's `value` to kilograms or kilometers. An unchanged field keeps
 * `initialMetricValue`, because converting its rounded text back could set a false record.
 */
export function convertEditedValue(
  value: number,
  unit: LoadUnit | DistanceUnit,
  initialMetricValue: number | null,
): number {
  const isUnchanged =
    initialMetricValue !== null && convertFromMetric(initialMetricValue, unit) === value;
  return isUnchanged ? initialMetricValue : convertToMetric(value, unit);
}
