import { QUANTITY_UNITS } from '@coached/domain/generator/prescribeBlock';
import { toNumberText } from '@coached/domain/numberText';
import {
  convertFromMetric,
  convertToMetric,
  loadUnitSchema,
  type LoadUnit,
} from '@coached/domain/units';
import type { Block } from '@coached/domain/workout';
import { z } from 'zod';

/** A block as the coach typed it. */
export const blockDraftSchema = z.object({
  /** Unique within the block's list. */
  key: z.int(),
  movementId: z.string(),
  quantity: z.string(),
  quantityUnit: z.enum(QUANTITY_UNITS),
  isPerSide: z.boolean(),
  load: z.string(),
  scaledLoad: z.string(),
  loadUnit: loadUnitSchema,
  note: z.string(),
});
export type BlockDraft = z.infer<typeof blockDraftSchema>;

function toLoadText(loadKg: number | undefined, unit: LoadUnit): string {
  return loadKg === undefined ? '' : String(convertFromMetric(loadKg, unit));
}

/** Returns the unit in which the load was written: the one that gives the shortest exact number. */
export function findLoadUnit({ loadKg }: Block): LoadUnit | undefined {
  if (loadKg === undefined) {
    return undefined;
  }
  return loadUnitSchema.options
    .filter((unit) => convertToMetric(convertFromMetric(loadKg, unit), unit) === loadKg)
    .sort(
      (first, second) => toLoadText(loadKg, first).length - toLoadText(loadKg, second).length,
    )[0];
}

export function toBlockDraft(block: Block, key: number, defaultLoadUnit: LoadUnit): BlockDraft {
  const quantityUnit = QUANTITY_UNITS.find((unit) => block[unit] !== undefined) ?? 'reps';
  const loadUnit = findLoadUnit(block) ?? defaultLoadUnit;
  return {
    key,
    movementId: block.movementId,
    quantity: toNumberText(block[quantityUnit] ?? null),
    quantityUnit,
    isPerSide: block.isPerSide ?? false,
    load: toLoadText(block.loadKg, loadUnit),
    scaledLoad: toLoadText(block.scaledLoadKg, loadUnit),
    loadUnit,
    note: block.note ?? '',
  };
}
