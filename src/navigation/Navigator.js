import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import mapValues from 'lodash/mapValues';

import { COLORS, FONTS, IS_DARK, layoutStyles } from '../globalStyles';
import * as pages from '../pages';
import { renderInBoundary } from './PageBoundary';
import { Tabs } from './Tabs';
import { renderTopBar } from './TopBar';

const { ROUTES } = pages;

const SIGNED_OUT_PAGES = { [ROUTES.SIGN_IN]: pages.SignInPage, ...pages.SIGNED_OUT_PASSWORD_PAGES };

const DETAIL_PAGES = {
  ...pages.VISIT_PAGES,
  ...pages.PHYSICIAN_PAGES,
  ...pages.PLAN_PAGES,
  ...pages.ROUTE_PAGES,
  ...pages.ORDER_PAGES,
  ...pages.TEAM_PAGES,
  ...pages.FLAG_PAGES,
  ...pages.DASHBOARD_PAGES,
  ...pages.NEWS_PAGES,
  ...pages.MESSAGE_PAGES,
  ...pages.ADMIN_PAGES,
  ...pages.SPREADSHEET_PAGES,
  ...pages.SYNC_PAGES,
  ...pages.PASSWORD_PAGES,
};

const THEME = {
  dark: IS_DARK,
  colors: {
    primary: COLORS.accent,
    background: COLORS.page,
    card: COLORS.card,
    text: COLORS.text,
    border: COLORS.line,
    notification: COLORS.accent,
  },
  fonts: mapValues(DefaultTheme.fonts, () => ({ fontFamily: FONTS.regular, fontWeight: 'normal' })),
};

const Stack = createStackNavigator();

const screensOf = pagesByRoute =>
  Object.entries(pagesByRoute).map(([name, page]) => (
    <Stack.Screen key={name} name={name} component={page} />
  ));

export const SignedOutNavigator = () => (
  <NavigationContainer theme={THEME}>
    <Stack.Navigator
      screenLayout={renderInBoundary}
      screenOptions={{ headerShown: false, cardStyle: layoutStyles.fill }}
    >
      {screensOf(SIGNED_OUT_PAGES)}
    </Stack.Navigator>
  </NavigationContainer>
);

export const Navigator = () => (
  <NavigationContainer theme={THEME}>
    <Stack.Navigator
      screenLayout={renderInBoundary}
      screenOptions={{ header: renderTopBar, headerMode: 'screen', cardStyle: layoutStyles.fill }}
    >
      <Stack.Screen name={ROUTES.TABS} component={Tabs} options={{ headerShown: false }} />
      {screensOf(DETAIL_PAGES)}
    </Stack.Navigator>
  </NavigationContainer>
);
