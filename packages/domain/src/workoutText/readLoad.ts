import { convertToMetric, loadUnitSchema, roundForStorage, type LoadUnit } from '../units.ts';
import type { Block } from '../workout.ts';
import type { Measurement, Unit } from './scanDetails.ts';
import type { Phrase } from './scanPhrases.ts';
import { getSpanText, type Span } from './sourceLines.ts';
import { createError, createFix, createSuffixFix, type TextError } from './textErrors.ts';

/** What some of a movement's details add to its block. */
export type BlockPart = { fields?: Partial<Block>; notes?: Span[]; errors?: TextError[] };

/** Kettlebells are sold in steps of 16 kg per pood. */
const KG_PER_POOD = 16;
/** Coaches round conversions to the equipment at hand, as in "14 lb (6 kg)". */
const CONVERSION_TOLERANCE = 0.12;

export function isLoadUnit(unit: Unit | null): boolean {
  return unit === 'kg' || unit === 'lb' || unit === 'pood';
}

function convertToKg(amount: number, unit: Unit): number {
  return unit === 'pood'
    ? roundForStorage(amount * KG_PER_POOD)
    : convertToMetric(amount, unit === 'lb' ? 'lb' : 'kg');
}

function isSameLoad(firstKg = 0, secondKg = 0): boolean {
  return Math.abs(firstKg - secondKg) <= firstKg * CONVERSION_TOLERANCE;
}

function rejectLoad(span: Span): BlockPart {
  const message = 'Give one load, or two like “95/65 lb”.';
  const noteFix = createFix(span, `(load ${getSpanText(span)})`, 'Keep as a note');
  return { errors: [createError('ambiguous_load', span, message, [noteFix])] };
}

function readOneLoad({ value, span }: Phrase<Measurement>, defaultLoadUnit?: LoadUnit): BlockPart {
  const unit = value.unit ?? defaultLoadUnit;
  if (unit === undefined) {
    const fixes = loadUnitSchema.options.map((loadUnit) => createSuffixFix(span, loadUnit));
    return { errors: [createError('missing_load_unit', span, 'Is this load in kg or lb?', fixes)] };
  }
  const firstUnit = value.firstUnit ?? unit;
  if (value.isRange || !isLoadUnit(firstUnit)) {
    return rejectLoad(span);
  }

  const loadsKg = value.amounts.map((amount, index) =>
    convertToKg(amount, index === 0 ? firstUnit : unit),
  );
  const [firstKg, secondKg] = loadsKg;
  const isSingleLoad =
    secondKg === undefined || (firstUnit !== unit && isSameLoad(firstKg, secondKg));
  return {
    fields: isSingleLoad
      ? { loadKg: firstKg }
      : { loadKg: Math.max(...loadsKg), scaledLoadKg: Math.min(...loadsKg) },
    // "2x24 kg" stores the load of one implement, so the note keeps the count.
    notes: value.multiplier === null ? [] : [span],
  };
}

/** Reads the first of `loads`. Any other must be the same load in another unit. */
export function readLoad(
  loads: readonly Phrase<Measurement>[],
  defaultLoadUnit?: LoadUnit,
): BlockPart {
  const [load, ...otherLoads] = loads;
  if (!load) {
    return {};
  }
  const part = readOneLoad(load, defaultLoadUnit);
  const conflictingLoad = otherLoads.find(
    (other) =>
      other.value.unit === load.value.unit ||
      !isSameLoad(part.fields?.loadKg, readOneLoad(other).fields?.loadKg),
  );
  return conflictingLoad ? rejectLoad(conflictingLoad.span) : part;
}
