import { MINUTE_MS, ensureValid } from '@dayround/domain';
import pick from 'lodash/pick';

import { ApiError, createClient } from '../api';
import { authStrings } from '../localization';
import { createPasswordProof, provesPassword } from './passwordProof';
import { parseServerAddress } from './serverAddress';
import { openVault } from './vault';

const LOCK_AFTER_MS = 5 * MINUTE_MS;

const isDeactivation = refusal => refusal?.code === 'deactivated';

/**
 * Who is using this phone. Its state has a `phase` (starting, failed, signedOut, locked or open),
 * the last `account`, a `notice` on why they were signed out, and their `workspace`, which goes on
 * syncing while the app is locked.
 */
export const createSession = (services, openWorkspace) => {
  const listeners = new Set();
  let state = { phase: 'starting', account: {}, workspace: null, notice: null };
  let vault;
  let starting;
  let signingIn;
  let closing;
  let closed;
  let leftAt = null;

  const setState = changes => {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  };

  const keepAccount = account => {
    setState({ account });
    return vault.keep(account);
  };

  const end = async refusal => {
    const { workspace, account } = state;
    if (!workspace) return;
    setState({ phase: 'signedOut', workspace: null, notice: refusal?.message ?? null });
    const forgetSignIn = () => keepAccount(pick(account, 'serverUrl', 'email'));
    closed = workspace;
    // The tokens outlast a wipe, so that an app that is stopped halfway is told to wipe again.
    const ending = isDeactivation(refusal)
      ? workspace.close({ wipe: true }).finally(forgetSignIn)
      : Promise.all([workspace.close(), forgetSignIn()]);
    closing = ending.catch(error => services.crashReporter.report(error, 'storage'));
    await closing;
  };

  // Until this point, work that was under way at sign-out, such as a check-in, is still saved.
  const makeWay = async () => {
    await end();
    await closing;
    await closed?.release();
    closed = null;
  };

  const open = async (account, phase) => {
    // A call may come back after its user has signed out, and must not touch the next user.
    let workspace;
    const whileCurrent = act => value => (state.workspace === workspace ? act(value) : undefined);
    workspace = await openWorkspace(services, {
      account,
      deviceId: vault.deviceId,
      onTokens: whileCurrent(tokens => keepAccount({ ...state.account, ...tokens })),
      onRefused: whileCurrent(end),
    });
    setState({ phase, workspace, notice: null });
  };

  const restore = async () => {
    try {
      vault = await openVault(services);
      setState({ account: { serverUrl: services.serverUrl, ...vault.account } });
      if (vault.account.refreshToken) await open(vault.account, 'locked');
      else setState({ phase: 'signedOut' });
    } catch (error) {
      services.crashReporter.report(error, 'storage');
      starting = null;
      setState({ phase: 'failed' });
    }
  };

  /** Posts to a route that needs no sign-in, on a server as the user typed it. */
  const postTo = (server, url, data) =>
    createClient(services, parseServerAddress(server, services))({ method: 'post', url, data });

  const wipeStoreOf = async account => {
    const userId = await vault.userIdOf(account);
    if (!userId) return;
    await makeWay();
    const workspace = await openWorkspace(services, { account: { ...account, userId } }, []);
    await workspace.close({ wipe: true });
  };

  const signIn = async ({ serverUrl: typed, ...credentials }, url) => {
    const serverUrl = parseServerAddress(typed, services);
    const [{ token, refreshToken, user }, passwordProof] = await Promise.all([
      postTo(serverUrl, url, { ...credentials, deviceId: vault.deviceId }).catch(async error => {
        if (isDeactivation(error)) await wipeStoreOf({ serverUrl, email: credentials.email });
        throw error;
      }),
      createPasswordProof(credentials.password),
    ]);
    if (!refreshToken) throw new ApiError();
    const { id: userId, name, email } = user;
    const account = { serverUrl, email, name, userId, token, refreshToken, passwordProof };
    await makeWay();
    await Promise.all([vault.noteUser(account), keepAccount(account)]);
    await open(account, 'open');
  };

  services.appState.subscribe(isActive => {
    const now = services.clock.now();
    // Either way round, so that turning the clock back does not keep the app open.
    const wasAwayLong = isActive && leftAt !== null && Math.abs(now - leftAt) >= LOCK_AFTER_MS;
    leftAt = isActive ? null : (leftAt ?? now);
    if (wasAwayLong && state.phase === 'open') setState({ phase: 'locked' });
  });

  return {
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start: () => {
      starting ??= restore();
      return starting;
    },

    postTo,

    /** Signs in through `url`, which is any route that answers as `/auth/login` does. */
    signIn: (values, url = '/auth/login') => {
      // Two at once would open one store twice, and each would overwrite the other's outbox.
      signingIn ??= signIn(values, url).finally(() => {
        signingIn = null;
      });
      return signingIn;
    },

    signOut: () => {
      const { serverUrl, refreshToken } = state.account;
      // Offline, the token cannot be revoked. The phone forgets it all the same.
      postTo(serverUrl, '/auth/logout', { refreshToken }).catch(() => {});
      return end();
    },

    /** Keeps offline unlock in step with a changed password. */
    rememberPassword: async password =>
      keepAccount({ ...state.account, passwordProof: await createPasswordProof(password) }),

    unlockWithDevice: async () => {
      const isOwner = await services.biometrics.confirm(authStrings.unlockPrompt);
      if (isOwner && state.phase === 'locked') setState({ phase: 'open' });
    },

    unlockWithPassword: async password => {
      const isOwner = await provesPassword(state.account.passwordProof, password);
      ensureValid(isOwner, 'password', authStrings.wrongPassword);
      if (state.phase === 'locked') setState({ phase: 'open' });
    },
  };
};
