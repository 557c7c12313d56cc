import { zip } from 'es-toolkit';

function parseVersion(version: string): number[] {
  return version.split('.').map(Number);
}

/** Compares versions made of dot-separated integers. A missing part counts as 0. */
export function isNewerVersion(version: string, baseVersion: string): boolean {
  for (const [part = 0, basePart = 0] of zip(parseVersion(version), parseVersion(baseVersion))) {
    if (part !== basePart) {
      return part > basePart;
    }
  }
  return false;
}
