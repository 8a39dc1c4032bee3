/** Puts a no-break space after each number and time unit, so that "18 min cap" stays on one line. */
export function attachUnits(text: string): string {
  return text.replace(/(\d|\bmin|\bs) (?=\w)/g, '$1\u00A0');
}
