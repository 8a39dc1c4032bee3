import { isLoadedMovement, type Movement } from '../movement.ts';
import { isLoadUnit } from './readLoad.ts';
import type { Measurement } from './scanDetails.ts';
import type { Phrase } from './scanPhrases.ts';
import type { Span } from './sourceLines.ts';

type Role = 'quantity' | 'load' | 'height' | 'repsOrLoad';

const LOAD_MARKER_PATTERN = /^(?:@|at|with|rx)/;
/** "2x24 kg" is a pair of implements. Any other multiplier of a load counts reps. */
const IMPLEMENT_PAIR_COUNT = 2;
/** "Thrusters: 15" counts reps, but "Thrusters: 95" can be a load. */
const MAX_UNMARKED_REPS = 30;

/** Returns null when the role depends on the other numbers of the movement. */
function findStatedRole(
  { value, span }: Phrase<Measurement>,
  movement: Movement,
  nameSpan: Span,
): Role | null {
  const { unit, marker, multiplier } = value;
  const hasTarget = movement.equipment === 'box' || movement.equipment === 'medicine_ball';
  if (unit === 'height' || (unit === 'foot' && hasTarget)) {
    return 'height';
  }
  if (unit === 'second_or_inch' && !movement.isTimed) {
    return null;
  }
  if (unit !== null) {
    return isLoadUnit(unit) ? 'load' : 'quantity';
  }
  if (LOAD_MARKER_PATTERN.test(marker ?? '')) {
    return movement.equipment === 'box' ? 'height' : 'load';
  }
  return marker === 'x' ||
    span.start < nameSpan.start ||
    (multiplier ?? IMPLEMENT_PAIR_COUNT) !== IMPLEMENT_PAIR_COUNT
    ? 'quantity'
    : null;
}

function inferRole(measurement: Measurement, movement: Movement, hasQuantity: boolean): Role {
  if (measurement.unit === 'second_or_inch') {
    return hasQuantity || movement.equipment === 'box' ? 'height' : 'quantity';
  }
  const isPair = measurement.amounts.length > 1 && !measurement.isRange;
  if (movement.equipment === 'box' && (hasQuantity || isPair)) {
    return 'height';
  }
  if (!isLoadedMovement(movement)) {
    return hasQuantity && new Set(measurement.amounts).size > 1 ? 'load' : 'quantity';
  }
  if (hasQuantity || isPair) {
    return 'load';
  }
  return Math.max(...measurement.amounts) <= MAX_UNMARKED_REPS && measurement.marker !== null
    ? 'quantity'
    : 'repsOrLoad';
}

/** Splits "5 x 100 kg" into 5 reps and 100 kg. */
function separateRepsFromLoad({ value, span }: Phrase<Measurement>): Phrase<Measurement>[] {
  const { multiplier, unit } = value;
  if (!isLoadUnit(unit) || multiplier === null || multiplier <= IMPLEMENT_PAIR_COUNT) {
    return [{ value, span }];
  }
  const load = { ...value, multiplier: null };
  return [
    {
      span,
      value: { ...load, amounts: [multiplier], isRange: false, unit: 'rep', firstUnit: 'rep' },
    },
    { span, value: load },
  ];
}

/** Groups the numbers that are written with `movement` by what they measure. */
export function classifyMeasurements(
  writtenMeasurements: readonly Phrase<Measurement>[],
  movement: Movement,
  nameSpan: Span,
): Record<Role, Phrase<Measurement>[]> {
  const measurements = writtenMeasurements.flatMap(separateRepsFromLoad);
  const statedRoles = measurements.map((measurement) =>
    findStatedRole(measurement, movement, nameSpan),
  );
  const hasQuantity = statedRoles.includes('quantity');
  const measurementsByRole: Record<Role, Phrase<Measurement>[]> = {
    quantity: [],
    load: [],
    height: [],
    repsOrLoad: [],
  };
  for (const [index, measurement] of measurements.entries()) {
    const role = statedRoles[index] ?? inferRole(measurement.value, movement, hasQuantity);
    measurementsByRole[role].push(measurement);
  }
  return measurementsByRole;
}
