import { LIMITS, fields } from '@dayround/domain';

import { RECORD_SCHEMAS } from '../http/recordSchemas.js';
import { string } from '../http/replies.js';

// Looser than the rules for storing them: whatever is typed is looked up, and is right or wrong.
export const typedEmail = { ...fields.text(320), title: 'E-mail' };
export const typedPassword = fields.text(LIMITS.passwordLength);

/** The body of a route that signs in with the given proof. */
export const signInBody = proof =>
  fields.shape(
    {
      email: typedEmail,
      ...proof,
      deviceId: { ...fields.id, description: 'Gives a returning phone its own allowance of tries' },
    },
    ['email', ...Object.keys(proof)]
  );

const tokens = { token: string, refreshToken: string };

export const refreshReply = fields.shape(tokens);
export const signInReply = fields.shape({ ...tokens, user: RECORD_SCHEMAS.user });

export const publicRoute = (summary, body, response) => ({
  config: { access: 'public' },
  schema: { summary, body, response },
});
