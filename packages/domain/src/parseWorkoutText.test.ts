import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMovement, createTestUuid } from '../test/fixtures.ts';
import { parseWorkoutText } from './parseWorkoutText.ts';
import { blockSchema } from './workout.ts';
import { applyFix } from './workoutText/textErrors.ts';
import { workoutTimingSchema } from './workoutTiming.ts';

const movements = [
  buildMovement({ id: createTestUuid(1), name: 'Burpee' }),
  buildMovement({ id: createTestUuid(2), name: 'Plank', isTimed: true, secondsPerRep: null }),
  buildMovement({ id: createTestUuid(3), name: 'Thruster', equipment: 'barbell' }),
];

test.each([
  ['“Fran”\nAMRAP 5', 'Fran'],
  ['## Week 2, Day 3 – Engine\nAMRAP 5', 'Week 2, Day 3 – Engine'],
  ['Cindy - AMRAP 5', 'Cindy'],
  ['Ladder of Doom\nAMRAP 5', 'Ladder of Doom'],
  ['Burpees\nAMRAP 5', 'Burpees'],
  ['Death by Burpees\nAMRAP 5', 'Death by Burpees'],
  ['Squat Therapy\nAMRAP 5', 'Squat Therapy'],
  ['Hill Sprints\nAMRAP 5', 'Hill Sprints'],
  ['Heavy Pulls\n\nAMRAP 5', 'Heavy Pulls'],
  ['Burner\nAMRAP 5', 'Burner'],
  ['# Hill Sprints\nWorkout:\nAMRAP 5', 'Hill Sprints'],
  ['Title: 12 Days\nAMRAP 5', '12 Days'],
])('reads the title of %j', (heading, title) => {
  expect(parseWorkoutText({ movements, text: `${heading}\n10 burpees` })).toMatchObject({
    title,
    format: 'amrap',
    blocks: [{ reps: 10 }],
    errors: [],
  });
});

test.each([
  'Aim for 5 rounds.',
  'Burpees and thrusters should be unbroken',
  'Rest as needed',
  'Break the burpees into small sets.',
  'You can use a band for pull-ups.',
  'Go unbroken on thrusters',
  'Scaling:\n5 burpees',
])('keeps %j as the description', (description) => {
  expect(
    parseWorkoutText({ movements, text: `AMRAP 5\n10 burpees\n${description}` }),
  ).toMatchObject({
    description,
    blocks: [{ reps: 10 }],
    errors: [],
  });
});

test.each([
  ['Brupees\nTabata\nPlank', 1],
  ['Sled push\nPlank\nTabata', 1],
  ['Sled push\nTabata', 1],
  ['Sled push Tabata\nPlank', 1],
  ['Zercher squats\n10 burpees\nFor time', 1],
  ['Zerchers x 3\nAMRAP 5\n10 burpees', 1],
  ['AMRAP 5\n10 burpees\nPush the sled across the gym.', 3],
  ['AMRAP 5\n10 burpees\nDo some zercher squats after that.', 3],
  ['AMRAP 5\n10 burpees\nNext is a sled push', 3],
  ['AMRAP 5\n10 burpees\nGo for a jog', 3],
  ['20 m sled push\nAMRAP 5\n10 burpees', 1],
  ['Tabata\nBurpees\nPlnak.', 3],
  ['Tabata\nBurpees\nPlank on your knees', 3],
  ['AMRAP 5\n10 burpees\n\nSled push 20 m', 4],
])(
  'reports the unknown movement in %j instead of making it a title or note',
  (text, lineNumber) => {
    expect(parseWorkoutText({ movements, text })).toMatchObject({
      title: null,
      description: '',
      errors: [{ code: 'unknown_movement', lineNumber }],
    });
  },
);

test('counts an error range from the start of the original text', () => {
  const text = '🔥 AMRAP 5\r\n•\u00A010 burpies';

  const [{ range }] = parseWorkoutText({ movements, text }).errors;

  expect(text.slice(range.start, range.end)).toBe('burpies');
});

test('keeps the other movements of a line when one part becomes a note', () => {
  const text = 'AMRAP 5\n10 burpees, 2 rope climbs, 30 s plank';
  const [{ fixes }] = parseWorkoutText({ movements, text }).errors;

  expect(parseWorkoutText({ movements, text: applyFix(text, fixes.at(-1)) })).toMatchObject({
    description: '2 rope climbs',
    blocks: [{ reps: 10 }, { seconds: 30 }],
    errors: [],
  });
});

test('reads a format word above the format line as the title', () => {
  expect(parseWorkoutText({ movements, text: 'Chipper\nFor time\n50 burpees' })).toMatchObject({
    title: 'Chipper',
    errors: [],
  });
});

test('reads timed movements under warm-up and cool-down headings', () => {
  const text = 'Warm-up\n30 s burpees\nAMRAP 5\n10 thrusters\nCool down: 1 min plank';

  expect(parseWorkoutText({ movements, text })).toMatchObject({
    warmUpBlocks: [{ seconds: 30 }],
    blocks: [{ reps: 10 }],
    coolDownBlocks: [{ seconds: 60 }],
    errors: [],
  });
});

test('reads a double quotation mark beside a hold as seconds', () => {
  expect(parseWorkoutText({ movements, text: 'For time\n30" plank' })).toMatchObject({
    blocks: [{ seconds: 30 }],
    errors: [],
  });
});

test('reports a warm-up movement without a time', () => {
  const text = 'Warm-up\n5 burpees\nAMRAP 5\n10 thrusters';

  expect(parseWorkoutText({ movements, text }).errors).toMatchObject([
    { code: 'missing_quantity', lineNumber: 2 },
  ]);
});

test('says what each line was read as', () => {
  const text = 'Engine\n\nWorkout:\nAMRAP 5\n10 burpees\n10 zerchers\nKeep moving.';

  const kinds = parseWorkoutText({ movements, text }).lines.map((line) => line.kind);

  expect(kinds).toEqual(['title', 'blank', 'heading', 'setting', 'movement', 'unreadable', 'note']);
});

test('reports empty text as missing its movements', () => {
  expect(parseWorkoutText({ movements, text: '' }).errors).toMatchObject([
    { code: 'missing_movements' },
  ]);
});

test.each([
  ['10,000 characters', 'Tabata burpees'.padEnd(10_000), []],
  ['10,001 characters', 'Tabata burpees'.padEnd(10_001), [{ code: 'text_too_long' }]],
  ['41 movements', `Tabata${'\nburpees'.repeat(41)}`, [{ code: 'too_many_movements' }]],
  ['a long title', `Title: ${'a'.repeat(81)}\nTabata burpees`, [{ code: 'invalid_text' }]],
  ['a long note', `Tabata burpees\nNote: ${'a'.repeat(2001)}`, [{ code: 'invalid_text' }]],
])('applies the limits to %s', (_, text, errors) => {
  expect(parseWorkoutText({ movements, text }).errors).toMatchObject(errors);
});

const FRAGMENTS = [
  ...['AMRAP', 'EMOM', 'for time', 'rounds', 'Tabata', '21-15-9', 'rest', 'cap', 'Min 1:', 'then'],
  ...['Warm-up', 'Notes:', 'Title:', 'burpees', 'thruster', 'plnak', 'keep', 'of', 'each side'],
  ...['0', '10', '22,5', ':30', 'kg', 'min', 'm', 'x', '(', ')', '/', '-', ',', '@', '\n', '\r\n'],
];
const arbitraryTexts = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.array(fc.constantFrom(...FRAGMENTS), { size: 'medium' }).map((parts) => parts.join(' ')),
  fc.array(fc.constantFrom(...FRAGMENTS)).map((parts) => parts.join('')),
);

test('never throws, and accounts for every line of any text', () => {
  fc.assert(
    fc.property(arbitraryTexts, (text) => {
      const { lines } = parseWorkoutText({ movements, text });
      const getLineText = ({ range }) => text.slice(range.start, range.end);

      expect(lines.map(getLineText)).toEqual(text.split(/\r?\n/));
      expect(lines.filter((line) => line.kind === 'unreadable' && !line.hasError)).toEqual([]);
      // A blank line can hold punctuation and a list number, but no word.
      expect(
        lines
          .filter((line) => line.kind === 'blank')
          .map(getLineText)
          .join('\n'),
      ).not.toMatch(/\p{L}{2}/u);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('satisfies the workout schemas whenever it reports no error', () => {
  const amounts = fc.constantFrom('0', '1', '2.5', '6', '12', '45', '700', '5000');
  const createLines = (...templates) =>
    fc
      .tuple(fc.constantFrom(...templates), amounts)
      .map(([template, amount]) => template.replace('N', amount));
  const headings = createLines('AMRAP N', 'E2MOM N', 'N RFT', 'N-9-6', 'Tabata x N', 'cap N');
  const movementLines = createLines('N burpees', 'N min plank', '5 thrusters N kg', 'rest N min');

  fc.assert(
    fc.property(headings, fc.array(movementLines, { maxLength: 3 }), (heading, lines) => {
      const result = parseWorkoutText({ movements, text: [heading, ...lines].join('\n') });
      fc.pre(result.errors.length === 0);

      expect(workoutTimingSchema.safeParse(result).error).toBeUndefined();
      expect(blockSchema.array().min(1).safeParse(result.blocks).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 200 },
  );
});
