// Every refusal that the server or the phone can give: its code, HTTP status and words.
const PROBLEMS = {
  badRequest: [400, 'The request is not valid.'],
  wrongPassword: [401, 'The e-mail or password is not right.'],
  signInNeeded: [401, 'Please sign in again.'],
  deactivated: [401, 'This account has been deactivated. Ask your company admin.'],
  notAllowed: [403, 'You are not allowed to do this.'],
  notYours: [403, 'This record is not in your territory or team.'],
  ownWork: [403, 'Nobody can decide on their own work.'],
  permanent: [403, 'This record cannot be deleted.'],
  notFound: [404, 'There is nothing at this address.'],
  alreadySubmitted: [409, 'This visit was already submitted, so the submitted report stands.'],
  alreadyDecided: [409, 'Someone decided this first, and their decision stands.'],
  wrongState: [409, 'This record has moved on, so the change no longer applies.'],
  editedSince: [409, 'This was edited after you saw it. Look at it again.'],
  gone: [409, 'This record was deleted before the change arrived.'],
  tooLarge: [413, 'The request is too large.'],
  invalid: [422, 'The change is not valid.'],
  updateNeeded: [426, 'Update needed'],
  tooManyRequests: [429, 'Too many attempts. Wait a few minutes and try again.'],
  serverError: [500, 'The server had a problem. Nothing was lost; try again.'],
  unavailable: [503, 'The server is unavailable. Nothing was lost; try again.'],
};

export class Problem extends Error {
  constructor(code, { message, field } = {}) {
    const [status, standardMessage] = PROBLEMS[code];
    super(message ?? standardMessage);
    this.name = 'Problem';
    this.code = code;
    this.status = status;
    this.field = field;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...(this.field && { field: this.field }) };
  }
}

/** Refuses with the catalogue's `code` unless `condition` holds. */
export const ensure = (condition, code, details) => {
  if (!condition) throw new Problem(code, details);
};

/** Refuses as invalid, naming the field, unless `condition` holds. */
export const ensureValid = (condition, field, message) =>
  ensure(condition, 'invalid', { field, message });
