import type { WorkoutSection } from '../movement.ts';
import { createReading, hasContent, type LineReading } from './readLine.ts';
import type { Setting } from './settingRules.ts';
import { getLineSpan } from './sourceLines.ts';

export type SectionReading = LineReading & { section: WorkoutSection };

/** True for a setting that heads a list of movements, such as "AMRAP 12" or "3 rounds". */
export function isOpeningSetting({ value }: Setting): boolean {
  return value.format !== undefined || value.rounds !== undefined;
}

/**
 * Gives each line the section of the heading above it, and reads the lines under a notes heading
 * as notes. The main part needs no heading: its format line ends a warm-up or opening notes.
 */
export function assignSections(readings: readonly LineReading[]): SectionReading[] {
  const sectionReadings: SectionReading[] = [];
  let heading: WorkoutSection | 'notes' = 'main';
  let hasSectionContent = false;
  let hasMainEntries = false;

  for (const reading of readings) {
    if (reading.heading !== null) {
      heading = reading.heading;
      hasSectionContent = false;
    } else if (hasSectionContent && !hasMainEntries && reading.settings.some(isOpeningSetting)) {
      heading = 'main';
    }
    hasSectionContent ||= hasContent(reading);
    hasMainEntries ||= heading === 'main' && reading.entries.length > 0;

    const isNote = heading === 'notes' && reading.settings.length + reading.entries.length > 0;
    sectionReadings.push({
      ...(isNote ? createReading(reading.line, { notes: [getLineSpan(reading.line)] }) : reading),
      section: heading === 'notes' ? 'main' : heading,
    });
  }
  return sectionReadings;
}
