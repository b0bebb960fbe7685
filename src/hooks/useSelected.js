import { useSelector } from 'react-redux';

/** `useSelector` for a selector that may take arguments after the state. */
export const useSelected = (selector, ...args) => useSelector(state => selector(state, ...args));
