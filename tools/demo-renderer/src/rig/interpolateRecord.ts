// Monotone cubic interpolation (PCHIP). The CubicInterpolant of three.js overshoots between equal
// keyframes, which moves planted feet, so it cannot replace this.
import { Vector3 } from 'three';

/** Four consecutive keyframe values. Interpolation runs from `start` to `end`. */
export type Window<Value> = [previous: Value, start: Value, end: Value, next: Value];

export type ChannelRecord = Record<string, number | Vector3>;

export function mapWindow<Input, Output>(
  [previous, start, end, next]: Window<Input>,
  mapValue: (value: Input) => Output,
): Window<Output> {
  return [mapValue(previous), mapValue(start), mapValue(end), mapValue(next)];
}

function calculateTangent(slopeBefore: number, slopeAfter: number): number {
  const product = slopeBefore * slopeAfter;
  return product <= 0 ? 0 : (2 * product) / (slopeBefore + slopeAfter);
}

function interpolateNumber(
  timesSec: Window<number>,
  [previous, start, end, next]: Window<number>,
  timeSec: number,
): number {
  const spanSec = timesSec[2] - timesSec[1];
  const slopeBefore = (start - previous) / (timesSec[1] - timesSec[0]);
  const slope = (end - start) / spanSec;
  const slopeAfter = (next - end) / (timesSec[3] - timesSec[2]);
  const fraction = (timeSec - timesSec[1]) / spanSec;
  const startTerm = calculateTangent(slopeBefore, slope) * (1 - fraction);
  const endTerm = calculateTangent(slope, slopeAfter) * fraction;
  return (
    start +
    (end - start) * fraction ** 2 * (3 - 2 * fraction) +
    spanSec * fraction * (1 - fraction) * (startTerm - endTerm)
  );
}

/** Interpolates every field of `records` at `timeSec`. */
export function interpolateRecord<Fields extends ChannelRecord>(
  timesSec: Window<number>,
  records: Window<Fields>,
  timeSec: number,
): Fields {
  // The casts hold because all `records` have the same fields, each with one type.
  const result: ChannelRecord = {};
  const interpolateField = (getValue: (record: Fields) => number): number =>
    interpolateNumber(timesSec, mapWindow(records, getValue), timeSec);
  for (const [name, value] of Object.entries(records[0])) {
    result[name] =
      typeof value === 'number'
        ? interpolateField((record) => record[name] as number)
        : new Vector3(
            interpolateField((record) => (record[name] as Vector3).x),
            interpolateField((record) => (record[name] as Vector3).y),
            interpolateField((record) => (record[name] as Vector3).z),
          );
  }
  return result as Fields;
}
