import { useRef } from 'react';

/** Makes the keyboard's Next key lead `from` one field to the one that gets the `ref`. */
export const useNextField = () => {
  const ref = useRef(null);
  return {
    ref,
    from: {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => ref.current.focus(),
    },
  };
};
