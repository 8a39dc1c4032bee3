/** `JSON.stringify` escapes only the C0 controls, and terminals also act on these characters. */
const CONTROL_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;

/** Returns `text` as a one-line JSON string that cannot control a terminal. */
export function quoteText(text: string): string {
  return JSON.stringify(text).replace(
    CONTROL_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
