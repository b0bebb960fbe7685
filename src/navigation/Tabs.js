import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, FONTS } from '../globalStyles';
import { useSelected } from '../hooks';
import { navStrings } from '../localization';
import {
  AdminPage,
  DashboardPage,
  MessagesPage,
  NewsPage,
  PhysiciansPage,
  ROUTES,
  TeamPage,
  TodayPage,
} from '../pages';
import { selectMe, selectUnreadCount } from '../selectors';
import { Icon } from '../widgets';
import { renderInBoundary } from './PageBoundary';
import { renderTopBar } from './TopBar';
import { useAlerts } from './useAlerts';

const BAR_HEIGHT = 58;
const LARGEST_BADGE = 99;

const Tab = createBottomTabNavigator();

const tab = (name, icon, page) => ({
  name,
  page,
  options: {
    title: navStrings[name],
    tabBarLabel: navStrings[name],
    tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
  },
});

const SHARED_TABS = [
  tab(ROUTES.PHYSICIANS, 'stethoscope', PhysiciansPage),
  tab(ROUTES.DASHBOARD, 'chart-column', DashboardPage),
  tab(ROUTES.NEWS, 'newspaper', NewsPage),
  tab(ROUTES.MESSAGES, 'message-square', MessagesPage),
];
const MANAGER_TABS = [tab(ROUTES.TODAY, 'sun', TeamPage), ...SHARED_TABS];

const TABS_OF_ROLE = {
  rep: [tab(ROUTES.TODAY, 'sun', TodayPage), ...SHARED_TABS],
  manager: MANAGER_TABS,
  admin: [...MANAGER_TABS, tab(ROUTES.ADMIN, 'settings', AdminPage)],
};

const badgeFor = count => (count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count || undefined);

export const Tabs = () => {
  const { role } = useSelected(selectMe);
  const badges = { [ROUTES.MESSAGES]: badgeFor(useSelected(selectUnreadCount)) };
  const insets = useSafeAreaInsets();
  useAlerts();
  return (
    <Tab.Navigator
      screenLayout={renderInBoundary}
      screenOptions={{
        header: renderTopBar,
        tabBarInactiveTintColor: COLORS.secondary,
        tabBarHideOnKeyboard: true,
        // The bar's height is fixed, and larger labels would be cut off.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: localStyles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [localStyles.label, role === 'admin' && localStyles.oneOfSix],
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS_OF_ROLE[role].map(({ name, page, options }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={page}
          options={{ ...options, tabBarBadge: badges[name] }}
        />
      ))}
    </Tab.Navigator>
  );
};

const localStyles = StyleSheet.create({
  badge: { color: COLORS.onFill, fontFamily: FONTS.bold, fontSize: 11 },
  // The margin takes back the item's padding, so that six labels fit a small phone.
  label: {
    fontFamily: FONTS.regular,
    fontSize: 11,
    lineHeight: 15,
    marginHorizontal: -5,
    maxWidth: 120,
  },
  oneOfSix: { fontSize: 10 },
});
