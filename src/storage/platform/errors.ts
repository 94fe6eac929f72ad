export class NewerFormatError extends Error {
  override name = 'NewerFormatError';

  constructor() {
    super('The saved data is from a newer version of this app.');
  }
}

/** SQLite's words for a file that it cannot make sense of, as against a failing disk. */
const DAMAGE = /malformed|corrupt|not a database|unsupported file format|no such (table|column)/i;

export const isDamage = (error: unknown): error is Error =>
  error instanceof Error && DAMAGE.test(error.message);

/** The message is SQLite's. */
export class DamagedFileError extends Error {
  override name = 'DamagedFileError';
}

export class OlderTabError extends Error {
  override name = 'OlderTabError';

  constructor() {
    super('An older version of this app is open in another tab.');
  }
}
