import { z } from 'zod';

export const loadUnitSchema = z.enum(['kg', 'lb']);
export type LoadUnit = z.infer<typeof loadUnitSchema>;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export type Units = { loadUnit: LoadUnit; distanceUnit: DistanceUnit };

type Unit = LoadUnit | DistanceUnit;

const METRIC_FACTOR_BY_UNIT: Record<Unit, number> = { kg: 1, lb: 0.45359237, km: 1, mi: 1.609344 };

// Storage has one decimal more than display, so a displayed value survives a round trip.
const STORED_DECIMAL_COUNT = 3;
const DISPLAYED_DECIMAL_COUNT = 2;

const POUND_REGION_CODES = ['US', 'CA', 'LR', 'MM'];
const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getDefaultUnits(regionCode: string): Units {
  return {
    loadUnit: POUND_REGION_CODES.includes(regionCode) ? 'lb' : 'kg',
    distanceUnit: MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km',
  };
}

export function roundForStorage(metricValue: number): number {
  return Number(metricValue.toFixed(STORED_DECIMAL_COUNT));
}

/** Converts `value` in `unit` to kilograms or kilometers. */
export function convertToMetric(value: number, unit: Unit): number {
  return roundForStorage(value * METRIC_FACTOR_BY_UNIT[unit]);
}

/** Converts kilograms or kilometers to `unit`, rounded for display. */
export function convertFromMetric(metricValue: number, unit: Unit): number {
  return Number((metricValue / METRIC_FACTOR_BY_UNIT[unit]).toFixed(DISPLAYED_DECIMAL_COUNT));
}

/** Returns text such as "135 lb" or "5.2 km" for a value in kilograms or kilometers. */
export function formatMeasurement(metricValue: number, unit: Unit): string {
  return `${convertFromMetric(metricValue, unit)} ${unit}`;
}
