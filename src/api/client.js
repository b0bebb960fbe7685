import axios from 'axios';

import { ApiError, apiErrorOf } from './ApiError';

const TIMEOUT_MS = 15000;

/** Returns `send(axiosConfig)`, which resolves to the reply's body or rejects with an ApiError. */
export const createClient = ({ appVersion, httpAdapter }, serverUrl) => {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    adapter: httpAdapter,
    headers: { 'x-app-version': appVersion },
  });

  return async config => {
    const { data } = await http.request(config).catch(error => {
      throw apiErrorOf(error);
    });
    // A captive portal's page, or JSON that was cut off, arrives as a string with status 200.
    if (!config.responseType && (typeof data !== 'object' || !data)) throw new ApiError();
    return data;
  };
};
