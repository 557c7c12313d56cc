const NON_ASCII = /[^\x20-\x7e]/;
// Latin and Cyrillic accents only: Thai vowels and Japanese voicing marks distinguish words.
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s'’.·・-]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = { ß: 'ss', đ: 'd', ı: 'i', ł: 'l', œ: 'oe' };
const UNDECOMPOSED_LETTERS = /[ßđıłœ]/g;

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}

function foldUnicodeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(HIRAGANA, convertToKatakana);
}

/** Removes the differences that a search ignores: case, accents, width, kana type and spacing. */
export function normalizeSearchText(text: string): string {
  const foldedText = NON_ASCII.test(text) ? foldUnicodeText(text) : text.toLowerCase();
  return foldedText.replace(SEPARATORS, '');
}
