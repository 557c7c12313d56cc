/** Returns undefined if `text` is not JSON. A byte order mark is ignored. */
export function parseJson(text: string): unknown {
  try {
    // trim() treats U+FEFF as whitespace, and JSON.parse does not.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
