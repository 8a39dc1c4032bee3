import { builtInMovements } from '@coached/content/builtInMovements';
import { parseWorkoutText } from '@coached/domain/parseWorkoutText';
import { createTestUuid } from '@coached/domain/test/fixtures';
import { expect, test } from 'vitest';
import { applyTextFields } from './applyTextFields.ts';
import { createDraft, toTextFields } from './workoutDraft.ts';

function applyText(draft, text: string) {
  return applyTextFields(
    draft,
    toTextFields(parseWorkoutText({ movements: builtInMovements, text }), 'kg'),
  );
}

const editedDraft = {
  ...applyText(createDraft(createTestUuid(1), null, 'kg'), 'Monday\nAMRAP 20\n10 burpees'),
  title: 'Edited title',
};

test('an edited field survives a change to another part of the text', () => {
  expect(applyText(editedDraft, 'Monday\nAMRAP 20\n12 burpees')).toMatchObject({
    title: 'Edited title',
    blocks: [{ quantity: '12' }],
  });
});

test('a change to the text of a field replaces the edited value', () => {
  expect(applyText(editedDraft, 'Tuesday\nAMRAP 20\n10 burpees').title).toBe('Tuesday');
});
