import { useContext } from 'react';

import { ToastContext } from '../context';

/** Returns `toast({ message, isError?, action?: { label, onPress } })`. */
export const useToast = () => useContext(ToastContext);
