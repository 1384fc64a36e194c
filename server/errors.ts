/** A refusal that the API sends as `{code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly programIds?: string[],
  ) {
    super(message);
  }
}

/** Another account's record gets the same answer as one that never existed. */
export const notFound = (what: string) => new ApiError(404, 'not_found', `There is no such ${what}.`);

export const accountDeleted = () => new ApiError(404, 'account_deleted', 'This account was deleted.');

/** A fault in what the operator gave: the command line prints its message and no stack. */
export class InputError extends Error {}
