import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

export const useHeader = (title, subtitle) => {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title, subtitle }), [navigation, title, subtitle]);
};
