/** Parses typed digits, full-width ones included. Returns undefined outside `min` to `max`. */
export function parseInteger(text: string, min: number, max: number): number | undefined {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : undefined;
}
