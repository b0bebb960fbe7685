import { ApiError } from './ApiError';
import { createClient } from './client';

const ENDS_SESSION = ['signInNeeded', 'deactivated'];

/**
 * The backend as one signed-in user calls it. A refused token is refreshed once; if that is refused
 * too, `onRefused(error)` is called. A refresh that merely fails leaves the user signed in.
 */
export const createSignedInApi = (services, { account, onTokens, onRefused }) => {
  const send = createClient(services, account.serverUrl);
  let { token, refreshToken } = account;
  let refreshing = null;

  const authorization = () => ({ Authorization: `Bearer ${token}` });
  const sendWithToken = config =>
    send({ ...config, headers: { ...config.headers, ...authorization() } });

  const refresh = async () => {
    const tokens = await send({ method: 'post', url: '/auth/refresh', data: { refreshToken } });
    if (!tokens.token || !tokens.refreshToken) throw new ApiError();
    ({ token, refreshToken } = tokens);
    await onTokens({ token, refreshToken });
  };

  const sendOrRefresh = config =>
    sendWithToken(config).catch(async error => {
      if (error.code !== 'signInNeeded') throw error;
      refreshing ??= refresh().finally(() => {
        refreshing = null;
      });
      await refreshing;
      return sendWithToken(config);
    });

  const request = config =>
    sendOrRefresh(config).catch(error => {
      if (ENDS_SESSION.includes(error.code)) onRefused(error);
      throw error;
    });

  return {
    serverUrl: account.serverUrl,
    authorization,
    request,
    get: (url, params, config) => request({ url, params, ...config }),
    post: (url, data, config) => request({ method: 'post', url, data, ...config }),
  };
};
