import { parseWorkoutText } from '@coached/domain/parseWorkoutText';
import { expect, test } from 'vitest';
import { builtInMovements as movements } from './builtInMovements.ts';

function listMovementNames(blocks) {
  return blocks.map((block) => movements.find(({ id }) => id === block.movementId).name);
}

test('reads every catalog name and alias as its own movement', () => {
  const misreadMovements = movements.filter(({ id, name, aliases }) => {
    const lines = [name, ...aliases].map((spelling) => `10 ${spelling}`);
    const { blocks } = parseWorkoutText({ movements, text: ['For time', ...lines].join('\n') });
    return blocks.filter((block) => block.movementId === id).length !== lines.length;
  });

  expect(misreadMovements.map(({ name }) => name)).toEqual([]);
});

test('reads every catalog name without a quantity as a movement', () => {
  const names = movements.map(({ name }) => name);

  const { blocks } = parseWorkoutText({ movements, text: ['Tabata', ...names].join('\n') });

  expect(listMovementNames(blocks)).toEqual(names);
});

test('reads no catalog name with a mistyped letter as a title or a note', () => {
  const misspellings = movements.map(({ name }) => `${name[0]}z${name.slice(2)}`);

  const unreportedMisspellings = misspellings.filter((name) => {
    const { title, description } = parseWorkoutText({
      movements,
      text: `${name}\nTabata\nBurpees\n${name}.`,
    });
    return title !== null || description !== '';
  });

  expect(unreportedMisspellings).toEqual([]);
});

test.each([
  ['thursters', 'Thruster'],
  ['kettelbell swings', 'Kettlebell Swing'],
  ['dumbell snatch', 'Dumbbell Snatch'],
  ['bar-facing burpees', 'Burpee'],
  ['box jump overs', 'Box Jump'],
])('suggests for %j the movement %s first', (name, replacement) => {
  const { errors } = parseWorkoutText({ movements, text: `For time\n10 ${name}` });

  expect(errors[0].fixes[0].replacement).toBe(replacement);
});

test.each([
  {
    title: 'Fran',
    text: '“Fran”\r\n21–15–9 reps for time of:\r\nThrusters (95/65 lb)\r\nPull-ups',
    names: ['Thruster', 'Pull-Up'],
  },
  {
    title: 'Cindy',
    text: 'Cindy - AMRAP 20: 5 pullups, 10 push ups, 15 squats',
    names: ['Pull-Up', 'Push-Up', 'Air Squat'],
  },
  {
    title: 'Grace',
    text: 'Grace: 30 clean & jerks for time (135/95 lb)',
    names: ['Clean and Jerk'],
  },
  {
    title: 'Day 3',
    text: `Day 3
      EMOM 16
      Min 1: 15/12 cal row
      Min 2: 12 KB swings @ 24/16 kg
      Min 3: 8 DB push presses 2×22.5kg
      Min 4: 10 T2B`,
    names: ['Row', 'Kettlebell Swing', 'Dumbbell Push Press', 'Toes-to-Bar'],
  },
  {
    title: 'Leg Day',
    text: `## Leg Day
      **3 rounds**
      1. Goblet squat x 12 @ 20kg
      2. 200m farmer’s carry
      3. Wall sit – 45 sec
      Rest 90 seconds between rounds
      Post your time to the feed.`,
    names: ['Goblet Squat', "Farmer's Carry", 'Wall Sit'],
  },
  {
    title: 'Tabata Tuesday',
    text: 'Tabata Tuesday\n✅ skaters / reverse flies / bicycle crunches',
    names: ['Skater Jump', 'Dumbbell Reverse Fly', 'Bicycle Crunch'],
  },
])('reads the workout $title', ({ title, text, names }) => {
  const result = parseWorkoutText({ movements, text });

  expect(result).toMatchObject({ title, errors: [] });
  expect(listMovementNames(result.blocks)).toEqual(names);
});
