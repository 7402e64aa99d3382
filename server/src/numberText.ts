const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d+)?|\.\d+)(e[+-]?\d+)?$/i;

/** Accepts a decimal comma and the typographic minus sign. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const normalizedText = text.replace(',', '.').replace('\u2212', '-');
  return DECIMAL_NUMBER.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Data tools write the code 10785 as "10785.0" when its column has empty cells. */
export function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)\.0+$/, '$1');
}
