import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { COLORS, SMALL_GAP, layoutStyles } from '../../globalStyles';
import { navStrings } from '../../localization';
import { Icon, Row, Touchable, Type } from '../../widgets';
import { ROUTES } from '../routes';

const SHORTCUTS = [
  { route: ROUTES.CYCLE_PLAN, icon: 'calendar-days' },
  { route: ROUTES.ROUTE, icon: 'route' },
  { route: ROUTES.ORDERS, icon: 'package' },
];

export const Shortcuts = () => {
  const navigation = useNavigation();
  return (
    <Row wraps>
      {SHORTCUTS.map(({ route, icon }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[layoutStyles.outlined, localStyles.shortcut]}
        >
          <Icon name={icon} size={18} color={COLORS.accent} />
          <Type>{navStrings[route]}</Type>
        </Touchable>
      ))}
    </Row>
  );
};

const localStyles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    padding: SMALL_GAP,
  },
});
