import type { LibraryFilters } from '@coached/api/endpoints/workouts';
import {
  FOCUS_LABELS,
  FORMAT_LABELS,
  LEVEL_LABELS,
  SETUP_LABELS,
} from '@coached/domain/trainingOptions';
import { atom } from 'jotai';
import { toOptions, type Option } from '../../ui/option.ts';

export type FilterOption = Option<LibraryFilters>;

export type Filter = { label: string; options: FilterOption[] };

export const FILTERS: Filter[] = [
  {
    label: 'Focus',
    options: toOptions(FOCUS_LABELS).map(({ label, value }) => ({
      label,
      value: { focus: value },
    })),
  },
  {
    label: 'Level',
    options: toOptions(LEVEL_LABELS).map(({ label, value }) => ({
      label,
      value: { level: value },
    })),
  },
  {
    label: 'Format',
    options: toOptions(FORMAT_LABELS).map(({ label, value }) => ({
      label,
      value: { format: value },
    })),
  },
  {
    label: 'Setup',
    options: toOptions(SETUP_LABELS).map(({ label, value }) => ({
      label,
      value: { setup: value },
    })),
  },
  {
    label: 'Duration',
    options: [
      { label: 'Up to 15 min', value: { maxMinutes: 15 } },
      { label: '16–30 min', value: { minMinutes: 16, maxMinutes: 30 } },
      { label: '31–45 min', value: { minMinutes: 31, maxMinutes: 45 } },
      { label: 'Over 45 min', value: { minMinutes: 46 } },
    ],
  },
];

/** The selected option of each filter, by the filter's label. */
export const selectedOptionsAtom = atom<Record<string, FilterOption | undefined>>({});

export const libraryFiltersAtom = atom((get) =>
  Object.values(get(selectedOptionsAtom)).reduce<LibraryFilters>(
    (filters, option) => ({ ...filters, ...option?.value }),
    {},
  ),
);
