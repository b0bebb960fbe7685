import { syncStrings } from '../localization';

/**
 * A failed call, with the server's `code` or 'unreachable'. It holds nothing of the request, which
 * has passwords and tokens in it.
 */
export class ApiError extends Error {
  constructor({ status = 0, code = 'unreachable', message = syncStrings.unreachable, field } = {}) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, { status, code, field });
  }
}

/** Only a reply in our own error format is the server's. The rest come from proxies and portals. */
export const apiErrorOf = ({ response }) => {
  if (response?.data?.error?.code)
    return new ApiError({ ...response.data.error, status: response.status });
  return new ApiError({ status: response?.status });
};
