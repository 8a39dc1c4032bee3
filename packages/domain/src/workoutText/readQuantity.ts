import type { BlockPart } from './readLoad.ts';
import type { Measurement, Unit } from './scanDetails.ts';
import type { Phrase } from './scanPhrases.ts';
import { getSpanText, type Span } from './sourceLines.ts';
import { createError, createFix, createSuffixFix, type TextFix } from './textErrors.ts';

type Conversion = {
  field: 'reps' | 'seconds' | 'distanceMeters' | 'calorieCount';
  factor: number;
  /** The spelling that fixes use. */
  label: string;
};

const REP_CONVERSION: Conversion = { field: 'reps', factor: 1, label: 'reps' };
const CONVERSION_BY_UNIT: Partial<Record<Unit, Conversion>> = {
  second: { field: 'seconds', factor: 1, label: 's' },
  second_or_inch: { field: 'seconds', factor: 1, label: 's' },
  minute: { field: 'seconds', factor: 60, label: 'min' },
  meter: { field: 'distanceMeters', factor: 1, label: 'meters' },
  kilometer: { field: 'distanceMeters', factor: 1000, label: 'km' },
  mile: { field: 'distanceMeters', factor: 1609.344, label: 'miles' },
  yard: { field: 'distanceMeters', factor: 0.9144, label: 'yards' },
  foot: { field: 'distanceMeters', factor: 0.3048, label: 'ft' },
  calorie: { field: 'calorieCount', factor: 1, label: 'cal' },
};

/** "2m" and "2'" can be minutes as well as meters and feet. */
const MINUTE_OR_DISTANCE_PATTERN = /[\d\s][m'’′]$/i;
const MAX_AMBIGUOUS_MINUTES = 5;
/** In `6" burpees`, the number can be the height of a target as well as a time. */
const MAX_AMBIGUOUS_INCHES = 12;

function rejectQuantity(span: Span, message: string, fixes: TextFix[]): BlockPart {
  return { errors: [createError('ambiguous_quantity', span, message, fixes)] };
}

/** Reports a number, as in "Deadlift 100", that can be reps or a load. */
export function rejectRepsOrLoad({ span }: Phrase<Measurement>): BlockPart {
  const fixes = ['reps', 'kg', 'lb'].map((unit) => createSuffixFix(span, unit));
  return rejectQuantity(span, 'Is this number the reps or the load?', fixes);
}

/** True for the 20 and the 10 of "20 lunges (10 each leg)". */
function startsWithTotal([total, perSide]: readonly Phrase<Measurement>[]): boolean {
  return total?.value.amounts[0] === 2 * (perSide?.value.amounts[0] ?? NaN);
}

export function readQuantity(
  quantities: readonly Phrase<Measurement>[],
  isPerSide: boolean,
): BlockPart {
  const [quantity, extraQuantity] =
    isPerSide && startsWithTotal(quantities) ? quantities.slice(1) : quantities;
  if (!quantity) {
    return {};
  }
  if (extraQuantity) {
    const message = 'A movement takes one amount: reps, time, distance or calories.';
    return rejectQuantity(extraQuantity.span, message, [
      createFix(extraQuantity.span, '', 'Remove'),
    ]);
  }

  const { span, value } = quantity;
  const { field, factor, label } = CONVERSION_BY_UNIT[value.unit ?? 'rep'] ?? REP_CONVERSION;
  const amount = Math.max(...value.amounts);
  const isPair = value.amounts.length > 1;
  // "15/12 cal" is a standard and a scaled amount, but "10/10" can also mean each side.
  const isScaledPair =
    !value.isRange &&
    value.firstUnit === value.unit &&
    (field === 'calorieCount' || field === 'distanceMeters');
  if (isPair && !isScaledPair) {
    const options = [...new Set(value.amounts)].map((option) => `${option} ${label}`);
    const replacements =
      options.length > 1 ? options : [`${amount} ${label} each side`, ...options];
    return rejectQuantity(
      span,
      'Choose one amount.',
      replacements.map((text) => createFix(span, text)),
    );
  }
  if (amount <= MAX_AMBIGUOUS_MINUTES && MINUTE_OR_DISTANCE_PATTERN.test(getSpanText(span))) {
    const fixes = ['min', label].map((unit) => createFix(span, `${amount} ${unit}`));
    return rejectQuantity(span, 'Is this a time or a distance?', fixes);
  }
  if (amount <= MAX_AMBIGUOUS_INCHES && value.unit === 'second_or_inch') {
    const fixes = ['s', 'in'].map((unit) => createFix(span, `${amount} ${unit}`));
    return rejectQuantity(span, 'Is this a time or a height?', fixes);
  }

  return {
    // Only a conversion is rounded: `blockSchema` rejects 2.5 reps.
    fields: { [field]: factor === 1 ? amount : Math.round(amount * factor) },
    notes: isPair ? [span] : [],
  };
}
