import { textFieldsSchema, type TextFields, type WorkoutDraft } from './workoutDraft.ts';

/**
 * Copies to `draft` each of `textFields` that differs from the previous reading of the text. A field
 * that the coach has edited therefore keeps its value until the text for that field changes.
 */
export function applyTextFields(draft: WorkoutDraft, textFields: TextFields): WorkoutDraft {
  // Parsing gives the keys of both readings the same order.
  const previous = textFieldsSchema.parse(draft.appliedTextFields);
  const current = textFieldsSchema.parse(textFields);
  const changedEntries = textFieldsSchema
    .keyof()
    .options.filter((name) => JSON.stringify(current[name]) !== JSON.stringify(previous[name]))
    .map((name) => [name, current[name]] as const);
  return { ...draft, ...Object.fromEntries(changedEntries), appliedTextFields: current };
}
