import type { TextRange } from '@coached/domain/workoutText/sourceLines';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import classes from './MarkedTextarea.module.css';

type MarkedTextareaProps = ComponentProps<'textarea'> & {
  value: string;
  /** They may overlap and be in any order. */
  markedRanges: readonly TextRange[];
};

function renderMarkedText(text: string, ranges: readonly TextRange[]): ReactNode[] {
  const nodes: ReactNode[] = [];
  let offset = 0;
  for (const range of ranges.toSorted((first, second) => first.start - second.start)) {
    const start = Math.max(range.start, offset);
    if (range.end > start) {
      nodes.push(
        text.slice(offset, start),
        <mark key={start}>{text.slice(start, range.end)}</mark>,
      );
      offset = range.end;
    }
  }
  // Without the final line break, an empty last line would have no height.
  return [...nodes, text.slice(offset), '\n'];
}

export function MarkedTextarea({
  markedRanges,
  ...textareaProps
}: MarkedTextareaProps): ReactElement {
  return (
    <div className={classes.stack}>
      <div className={classes.backdrop} aria-hidden>
        {renderMarkedText(textareaProps.value, markedRanges)}
      </div>
      <textarea className={classes.textarea} spellCheck={false} {...textareaProps} />
    </div>
  );
}
