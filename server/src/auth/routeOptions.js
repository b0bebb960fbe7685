import { LIMITS, fields } from '@dayround/domain';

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

export const publicRoute = (summary, body) => ({
  config: { access: 'public' },
  schema: { summary, body },
});
