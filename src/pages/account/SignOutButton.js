import { useSelected, useSession } from '../../hooks';
import { authStrings, counted } from '../../localization';
import { selectUnsynced } from '../../selectors';
import { joinSentences } from '../../utilities';
import { ConfirmButton } from '../../widgets';

/** Asks first, and says what becomes of unsent work. Props go to the Button. */
export const SignOutButton = buttonProps => {
  const { signOut } = useSession();
  const count = useSelected(selectUnsynced).length;
  return (
    <ConfirmButton
      label={authStrings.signOut}
      title={authStrings.signOutTitle}
      message={joinSentences(
        authStrings.signOutMessage,
        count && counted(authStrings.signOutUnsynced, count)
      )}
      confirmLabel={authStrings.signOut}
      onConfirm={signOut}
      {...buttonProps}
    />
  );
};
