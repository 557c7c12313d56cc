/** The bytes are not a valid save. `readSaveFile` adds the file path to the message. */
export class SaveFormatError extends Error {}
