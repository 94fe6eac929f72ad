export const DATABASE_NAME = 'shunting-planner';

/** Raised, with a migration, by any change to what is stored. */
export const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';

  constructor() {
    super('The known data is from a newer version of this app.');
  }
}
