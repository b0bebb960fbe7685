import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { eventually } from './eventually.js';

export const NEW_PASSWORD = 'a longer secret';

export const codeIn = ({ text }) => /^\w{4}-\w{4}-\w{4}$/m.exec(text)[0];

/** Someone who is not signed in, calling a test backend from a network address. */
export const visitorAt = ({ app, mailbox }, remoteAddress = '192.0.2.1') => {
  const post = (url, body, headers) =>
    app.inject({ method: 'POST', url, body, headers, remoteAddress });
  const bearer = token => ({ authorization: `Bearer ${token}` });
  const askForCode = email => post('/auth/code', { email });
  return {
    post,
    askForCode,
    signIn: (account, password = PASSWORD, deviceId = undefined) =>
      post('/auth/login', { email: emailOf(account), password, deviceId }),
    refresh: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
    pull: ({ token }) => app.inject({ url: '/sync', headers: bearer(token), remoteAddress }),
    changePassword: ({ token }, currentPassword, password = NEW_PASSWORD) =>
      post('/auth/password', { currentPassword, password }, bearer(token)),
    enterCode: (email, code, password = NEW_PASSWORD) =>
      post('/auth/code/login', { email, code, password }),
    /** Asks for a code, and resolves to the one that arrives. */
    getCode: async email => {
      const place = mailbox.length;
      await askForCode(email);
      return eventually(() => codeIn(mailbox[place]));
    },
  };
};
