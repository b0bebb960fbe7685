import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Returns `[leave, isLeaving]`, for a form whose record has just been deleted. The page drops its
 * DiscardGuard while `isLeaving`, and only then goes back, so nothing asks about unsaved input.
 */
export const useLeave = () => {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);
  return [() => setIsLeaving(true), isLeaving];
};
