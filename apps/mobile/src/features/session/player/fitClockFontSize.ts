// The advance widths of the display font's tabular digits (0.498) and colon (0.275), rounded up.
const DIGIT_WIDTH_EM = 0.5;
const COLON_WIDTH_EM = 0.3;

/** Returns the largest font size, up to `maxFontSize`, at which `clockText` fits `width`. */
export function fitClockFontSize(clockText: string, width: number, maxFontSize: number): number {
  const colonCount = clockText.split(':').length - 1;
  const widthEm = (clockText.length - colonCount) * DIGIT_WIDTH_EM + colonCount * COLON_WIDTH_EM;
  return Math.floor(Math.min(maxFontSize, width / widthEm));
}
