import { formatClock } from '@coached/domain/duration';
import type { TimerStep } from '@coached/domain/timer/timeline';
import { isOnMainClock } from '@coached/domain/timer/timerState';
import { useAtomValue } from 'jotai';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../ui/AppText.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/ProgressBar.tsx';
import { SPACING, type ColorName } from '../../../ui/tokens.ts';
import { clockReadingAtom } from '../sessionAtoms.ts';
import { fitClockFontSize } from './fitClockFontSize.ts';
import { usePlayerScale } from './usePlayerScale.ts';

const MAX_CLOCK_FONT_SIZE = 160;
const CAPTION_HEIGHT = 20;

/** Returns the times of the main section that the clock does not already show. */
function listCaptions(
  step: TimerStep,
  mainElapsedSec: number,
  capSec: number | undefined,
): string[] {
  if (!isOnMainClock(step)) {
    return [];
  }
  return compact([
    step.durationSec !== null && `Elapsed ${formatClock(mainElapsedSec)}`,
    capSec !== undefined && `Cap ${formatClock(capSec)}`,
  ]);
}

type PlayerClockProps = { step: TimerStep; color: ColorName; capSec: number | undefined };

/** The only component that renders on a tick. */
export function PlayerClock({ step, color, capSec }: PlayerClockProps): ReactElement | null {
  const reading = useAtomValue(clockReadingAtom);
  const width = useSafeAreaFrame().width - 2 * SPACING.gutter;
  const maxFontSize = MAX_CLOCK_FONT_SIZE * usePlayerScale();
  if (!reading) {
    return null;
  }
  const clockText = formatClock(reading.clockSec);
  return (
    <Column gap="tiny" style={{ paddingHorizontal: SPACING.gutter }}>
      <AppText
        variant="statistic"
        role="timer"
        isCentered
        allowFontScaling={false}
        style={{
          fontSize: fitClockFontSize(clockText, width, maxFontSize),
          lineHeight: maxFontSize * 1.05,
        }}
      >
        {clockText}
      </AppText>
      <ProgressBar label="Timer progress" progress={reading.progress} color={color} />
      <Row style={{ justifyContent: 'space-between', minHeight: CAPTION_HEIGHT }}>
        {listCaptions(step, reading.mainElapsedSec, capSec).map((caption, captionIndex) => (
          <AppText key={captionIndex} variant="secondary" maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}
