/** A defect in the game export. The message starts with the file, and the row if there is one. */
export class ExportError extends Error {
  constructor(location: string, problem: string) {
    super(`${location}: ${problem}`);
    this.name = 'ExportError';
  }
}
