import { LIMITS, fields, normaliseEmail } from '@dayround/domain';

import {
  publicRoute,
  signInBody,
  signInReply,
  typedEmail,
  typedPassword,
} from '../auth/routeOptions.js';
import { empty } from '../http/replies.js';
import { createMailQueue } from '../mail/mailQueue.js';
import { adminReadRoutes } from './adminReads.js';
import { inviteOnCommit, resendInvitations } from './invitations.js';
import { changePassword, mailResetCode, signInWithCode } from './passwordChanges.js';

const { id, listOf, newPassword, shape, shortText } = fields;

const askForCode = publicRoute(
  'Mail a code for choosing a password. The reply is the same for any address',
  shape({ email: typedEmail }),
  { 202: empty }
);

const codeSignIn = publicRoute(
  'Choose a password with a mailed code, and sign in',
  signInBody({ code: shortText, password: newPassword }),
  { 200: signInReply }
);

const passwordChange = {
  config: { access: 'signedIn' },
  schema: {
    summary: 'Change your password, which ends your other sign-ins',
    body: shape({ currentPassword: typedPassword, password: newPassword }),
    response: { 200: empty },
  },
};

const resend = {
  config: { access: 'admins' },
  schema: {
    summary: "Send invitations again. The outcome arrives by sync, as each user's `invitation`",
    body: shape({ userIds: listOf(id, LIMITS.changesPerPush) }),
    response: { 202: empty },
  },
};

export const accountsRoutes = async (app, { services }) => {
  const mailQueue = createMailQueue(services.log);
  inviteOnCommit(services, mailQueue);
  app.addHook('onClose', mailQueue.drain);

  // Answered before the address is even looked up, so that timing reveals nothing.
  app.post('/auth/code', askForCode, ({ body }, reply) => {
    reply.code(202).send({});
    mailQueue.add(normaliseEmail(body.email), () => mailResetCode(services, body.email));
  });

  app.post('/auth/code/login', codeSignIn, ({ body, ip }) =>
    signInWithCode(services, { ...body, ip })
  );

  app.post('/auth/password', passwordChange, async ({ caller, body, ip }) => {
    await changePassword(services, caller, { ...body, ip });
    return {};
  });

  app.post('/invitations', resend, async ({ caller, body }, reply) => {
    await resendInvitations(services, caller.viewer.user.companyId, body.userIds);
    return reply.code(202).send({});
  });

  app.register(adminReadRoutes, { services });
};
