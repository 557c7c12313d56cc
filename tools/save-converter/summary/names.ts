/** The name of every base that its owner has not renamed, in any language setting. */
const PLACEHOLDER_BASE_NAME = /^新規生成拠点テンプレート名\d*\(仮\)$/;
const UNPAIRED_SURROGATES = /\p{Surrogate}/gu;

/** The game truncates a name by code units, which can split a surrogate pair. */
export function sanitizeName(name: string): string {
  return name.replace(UNPAIRED_SURROGATES, '').trim();
}

export function getBaseName(storedName: string, baseIndex: number): string {
  const name = sanitizeName(storedName);
  return name === '' || PLACEHOLDER_BASE_NAME.test(name) ? `Base ${baseIndex + 1}` : name;
}
