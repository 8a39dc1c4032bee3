import type { WorkoutSection } from '../movement.ts';
import type { Block } from '../workout.ts';
import type { SectionReading } from './assignSections.ts';
import type { TextRange } from './sourceLines.ts';
import type { TextError } from './textErrors.ts';

export type ParsedLine = {
  /** 1-based. */
  lineNumber: number;
  /** Excludes the line break. */
  range: TextRange;
  /** A line with several parts has the first kind of this list that applies. */
  kind: 'unreadable' | 'movement' | 'title' | 'setting' | 'note' | 'heading' | 'blank';
  section: WorkoutSection;
  /** The movements that were read from the line. */
  blocks: Block[];
  hasError: boolean;
};

function getLineKind({
  entries,
  title,
  settings,
  notes,
  heading,
}: SectionReading): ParsedLine['kind'] {
  if (entries.length > 0) {
    return entries.every(({ block }) => block) ? 'movement' : 'unreadable';
  }
  if (title) {
    return 'title';
  }
  if (settings.length > 0) {
    return 'setting';
  }
  if (notes.length > 0) {
    return 'note';
  }
  return heading === null ? 'blank' : 'heading';
}

export function describeLines(
  readings: readonly SectionReading[],
  errors: readonly TextError[],
): ParsedLine[] {
  const errorLineNumbers = new Set(errors.map((error) => error.lineNumber));
  return readings.map((reading) => {
    const { lineNumber, start, end } = reading.line;
    return {
      lineNumber,
      range: { start, end },
      kind: getLineKind(reading),
      section: reading.section,
      blocks: reading.entries.flatMap(({ block }) => block ?? []),
      hasError: errorLineNumbers.has(lineNumber),
    };
  });
}
