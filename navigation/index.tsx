import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { reaction } from 'mobx';
import { observer } from 'mobx-react';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogHost } from '../components/dialogs/dialog-host';
import { Layer } from '../components/layout/layer';
import { Toasts } from '../components/layout/toasts';
import type { Routes } from '../consts/routes';
import { HomeScreen } from '../screens/home';
import { JoinScreen } from '../screens/join';
import { OrderScreen } from '../screens/order';
import { SettingsScreen } from '../screens/settings';
import { ShareScreen } from '../screens/share';
import { TypingScreen } from '../screens/typing';
import { useAppState } from '../state/context';
import { color } from '../styles/theme';
import { linking } from './links';

const Stack = createNativeStackNavigator<Routes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.ground } };

// "Contained" keeps toasts and dialogs above a sheet on iOS.
const sheet = { presentation: 'containedTransparentModal', animation: 'fade' } as const;

function FocusLayer({ children }: { children: ReactNode }): ReactNode {
  return <Layer isCovered={!useIsFocused()}>{children}</Layer>;
}

const screenLayout = ({ children }: { children: ReactNode }) => <FocusLayer>{children}</FocusLayer>;

export const Navigation = observer(function Navigation() {
  const { t } = useTranslation();
  const { capture, dialogs } = useAppState();
  const navigation = useNavigationContainerRef<Routes>();

  // The action button can open capture from any screen.
  useEffect(() => {
    const comeHome = (): void => {
      dialogs.close();
      if (navigation.isReady() && navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    };
    return reaction(
      () => capture.isOpen,
      (isOpen) => isOpen && comeHome(),
    );
  }, [capture, dialogs, navigation]);

  return (
    <>
      <Layer isCovered={dialogs.current !== null}>
        <NavigationContainer
          ref={navigation}
          theme={theme}
          linking={linking}
          onStateChange={dialogs.close}
          documentTitle={{ formatter: () => t('appName') }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Order" component={OrderScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Group screenOptions={sheet}>
              <Stack.Screen name="Typing" component={TypingScreen} />
              <Stack.Screen name="Share" component={ShareScreen} />
              <Stack.Screen name="Join" component={JoinScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </NavigationContainer>
      </Layer>
      <DialogHost />
      <Toasts />
    </>
  );
});
