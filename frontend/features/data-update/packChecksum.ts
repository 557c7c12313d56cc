import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { PackUpdateError } from '../../data/PackUpdateError';

function formatHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Rejects unless `expectedChecksum` is the lowercase hexadecimal SHA-256 of `archive`. */
export async function verifyChecksum(
  archive: Uint8Array<ArrayBuffer>,
  expectedChecksum: string,
): Promise<void> {
  const checksum = formatHex(await digest(CryptoDigestAlgorithm.SHA256, archive));
  if (checksum !== expectedChecksum) {
    throw new PackUpdateError(
      'checksumMismatch',
      `archive checksum is ${checksum}, expected ${expectedChecksum}`,
    );
  }
}
