export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 99_999;

const DIGITS = /^\d+$/;

/** Returns undefined unless `text` is an integer in range. It accepts full-width digits. */
export function parseQuantity(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  const quantity = Number(digits);
  const isValid = DIGITS.test(digits) && quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY;
  return isValid ? quantity : undefined;
}
