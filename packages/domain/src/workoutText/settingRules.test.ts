import { expect, test } from 'vitest';
import { buildMovement } from '../../test/fixtures.ts';
import { parseWorkoutText } from '../parseWorkoutText.ts';

const movements = [buildMovement({ name: 'Burpee' })];

test.each([
  ['AMRAP 20', 'amrap', { capSec: 1200 }],
  ['20 min AMRAP', 'amrap', { capSec: 1200 }],
  ['AMRAP 7:30', 'amrap', { capSec: 450 }],
  ['AMRAP 10’', 'amrap', { capSec: 600 }],
  ['As many rounds as possible in 12 minutes of:', 'amrap', { capSec: 720 }],
  ['EMOM 12', 'emom', { intervalSec: 60, rounds: 12 }],
  ['E2MOM x 6', 'emom', { intervalSec: 120, rounds: 6 }],
  ['E2MOM 12', 'emom', { intervalSec: 120, rounds: 6 }],
  ['Every 3:00 for 5 rounds', 'emom', { intervalSec: 180, rounds: 5 }],
  ['Every 90 seconds for 15 minutes:', 'emom', { intervalSec: 90, rounds: 10 }],
  ['Every minute on the minute for ten minutes', 'emom', { intervalSec: 60, rounds: 10 }],
  ['For time', 'for_time', { rounds: 1 }],
  ['5 rounds for time of:', 'for_time', { rounds: 5 }],
  ['Three rounds:', 'for_time', { rounds: 3 }],
  ['5 RFT\nTime cap: 15 min', 'for_time', { rounds: 5, capSec: 900 }],
  ['3 RFT\nRest 2 min between rounds', 'for_time', { rounds: 3, restSec: 120 }],
  ['21-15-9', 'ladder', { ladderStart: 21, ladderStep: -6, ladderEnd: 9 }],
  ['For time: 21–15–9 reps of', 'ladder', { ladderStart: 21, ladderStep: -6, ladderEnd: 9 }],
  ['10-9-8-7-6-5-4-3-2-1', 'ladder', { ladderStart: 10, ladderStep: -1, ladderEnd: 1 }],
  ['2,4,6…20', 'ladder', { ladderStart: 2, ladderStep: 2, ladderEnd: 20 }],
  ['Tabata', 'circuit', { rounds: 8, workSec: 20, restSec: 10 }],
  ['Tabata × 4', 'circuit', { rounds: 4, workSec: 20, restSec: 10 }],
  ['4 rounds 40s on / 20s off', 'circuit', { rounds: 4, workSec: 40, restSec: 20 }],
  ['3 rounds\nWork: :45\nRest: 15 sec', 'circuit', { rounds: 3, workSec: 45, restSec: 15 }],
])('reads %j as %s', (heading, format, formatParams) => {
  const result = parseWorkoutText({ movements, text: `${heading}\n10 burpees` });

  expect([result.format, result.formatParams, result.errors]).toEqual([format, formatParams, []]);
});

test.each([
  ['10 burpees', 'missing_format', 1],
  ['AMRAP\n10 burpees', 'missing_setting', 1],
  ['EMOM: 10 burpees', 'missing_setting', 1],
  ['40s on / 20s off\nburpees', 'missing_setting', 1],
  ['AMRAP 500\n10 burpees', 'out_of_range', 1],
  ['0 rounds\n10 burpees', 'out_of_range', 1],
  ['AMRAP 10\nEMOM 10\n10 burpees', 'conflicting_settings', 2],
  ['AMRAP 10\n10 burpees\nTime cap: 12 min', 'conflicting_settings', 3],
  ['AMRAP 10\n3 rounds\n10 burpees', 'conflicting_settings', 2],
  ['Every 3:00 for 10 min\n10 burpees', 'conflicting_settings', 1],
  ['Tabata\nburpees\nRest 1 min between rounds', 'conflicting_settings', 3],
  ['Tabata\n30 s burpees', 'conflicting_settings', 2],
  ['Every 2:00 x 4\n5x5 burpees', 'conflicting_settings', 2],
  ['3 rounds not for time\n10 burpees', 'conflicting_settings', 1],
  ['21-15-12\nburpees', 'unsupported_structure', 1],
  ['For time\n50 burpees\n3 rounds\n10 burpees', 'unsupported_structure', 3],
  ['3 RFT\n10 burpees\nCash out: 50 burpees', 'unsupported_structure', 3],
  ['3 RFT\n10 burpees\nRest 1 min\n5 burpees', 'unsupported_structure', 3],
  ['EMOM 10\nOdd: 5 burpees + 3 burpees\nEven: 8 burpees', 'unsupported_structure', 2],
  ['EMOM 10\nEven: 5 burpees\nOdd: 8 burpees', 'unsupported_structure', 2],
])('rejects %j with %s on line %i', (text, code, lineNumber) => {
  expect(parseWorkoutText({ movements, text }).errors).toMatchObject([{ code, lineNumber }]);
});

test.each(['Min 1: 5 burpees\nMin 2: 8 burpees', 'Odd: 5 burpees, Even: 8 burpees'])(
  'reads the labeled intervals of %j',
  (intervals) => {
    expect(parseWorkoutText({ movements, text: `EMOM 10\n${intervals}` })).toMatchObject({
      blocks: [{ reps: 5 }, { reps: 8 }],
      errors: [],
      warnings: [],
    });
  },
);

test('warns that the unlabeled movements of an EMOM alternate', () => {
  expect(parseWorkoutText({ movements, text: 'EMOM 10\n5 burpees\n8 burpees' })).toMatchObject({
    errors: [],
    warnings: [{ code: 'alternating_movements', lineNumber: 3 }],
  });
});

test('takes the rounds from the sets of the only movement', () => {
  expect(parseWorkoutText({ movements, text: 'Every 2:00\n5x3 burpees' })).toMatchObject({
    formatParams: { intervalSec: 120, rounds: 5 },
    blocks: [{ reps: 3 }],
    errors: [],
  });
});
