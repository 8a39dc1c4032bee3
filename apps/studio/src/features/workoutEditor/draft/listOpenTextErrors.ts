import type { TextError } from '@coached/domain/workoutText/textErrors';
import type { FieldErrors } from './readDraft.ts';

/** The field, or the start of its path, that can supply what the text lacks. */
const FIELD_BY_ERROR_CODE: Partial<Record<TextError['code'], string>> = {
  missing_format: 'format',
  missing_setting: 'formatParams',
  missing_movements: 'blocks',
};

/** Omits the errors about a missing value that the coach has since entered in a field. */
export function listOpenTextErrors(
  textErrors: readonly TextError[],
  fieldErrors: FieldErrors,
): TextError[] {
  const invalidFields = Object.keys(fieldErrors).map((path) => path.split('.')[0]);
  return textErrors.filter(({ code }) => {
    const field = FIELD_BY_ERROR_CODE[code];
    return field === undefined || invalidFields.includes(field);
  });
}
