import { DAY_MS, draftOver } from '@dayround/domain';
import chunk from 'lodash/chunk.js';

import { issueCode } from '../auth/codes.js';
import { invitationLetter } from '../mail/letters.js';
import { trySend } from '../mail/trySend.js';
import { writeRecords } from '../sync/writeRecords.js';

const DAYS_VALID = 7;
// Every phone hears of a change to a user, so outcomes are written this many at a time.
const OUTCOMES_PER_WRITE = 30;
// Mail providers allow an account only a few connections.
const MAILS_AT_ONCE = 3;

const isDue = user => user?.active && user.invitation === 'pending';

/** Sets each user's `invitation` to `stateOf(user)`, where that gives a state. */
export const markInvitations = (services, companyId, userIds, stateOf) =>
  writeRecords(services, companyId, ({ settle, now }) =>
    settle(world => {
      const draft = draftOver(world);
      userIds.forEach(id => {
        const user = world.get('user', id);
        const invitation = user && stateOf(user);
        if (invitation) draft.put('user', { ...user, invitation, updatedAt: now });
      });
      return { draft };
    })
  );

/** Mails those of the users who await an invitation, records how it went, and counts the sent. */
export const sendInvitations = async (services, companyId, userIds) => {
  const { store, publicUrl: serverUrl } = services;
  const users = (await store.find('user', { companyId, id: userIds })).filter(isDue);
  if (!users.length) return 0;
  const [company] = await store.find('company', { companyId });

  const states = new Map(users.map(({ email }) => [email, 'failed']));
  const invite = async user => {
    const code = await issueCode(services, user, DAYS_VALID * DAY_MS);
    const letter = invitationLetter({ user, company, code, days: DAYS_VALID, serverUrl });
    const outcome = await trySend(services, letter);
    if (outcome === 'sent') states.set(user.email, 'sent');
    return outcome;
  };
  for (const some of chunk(users, MAILS_AT_ONCE)) {
    const outcomes = await Promise.all(some.map(invite));
    if (outcomes.every(outcome => outcome === 'unreachable')) break;
  }
  // By address, because someone whose e-mail was corrected meanwhile is still to be invited.
  await markInvitations(
    services,
    companyId,
    userIds,
    user => isDue(user) && states.get(user.email)
  );
  return [...states.values()].filter(state => state === 'sent').length;
};

/** Invites whoever a write leaves awaiting it, whether it came from a phone or an import. */
export const inviteOnCommit = (services, mailQueue) =>
  services.events.on('committed', ({ companyId, writes }) => {
    const userIds = writes
      .filter(({ type, record }) => type === 'user' && isDue(record))
      .map(({ id }) => id);
    chunk(userIds, OUTCOMES_PER_WRITE).forEach(ids =>
      mailQueue.add(companyId, () => sendInvitations(services, companyId, ids))
    );
  });

/** Has the users invited again, unless they have joined or are inactive. */
export const resendInvitations = (services, companyId, userIds) =>
  markInvitations(
    services,
    companyId,
    userIds,
    ({ active, invitation }) => active && invitation !== 'accepted' && 'pending'
  );
