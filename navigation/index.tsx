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
import { Shields } from '../components/controls/shields';
import { Layer } from '../components/layout/layer';
import type { Routes } from '../consts/routes';
import { JoinScreen } from '../screens/join';
import { useAppState } from '../state/context';
import { color } from '../styles/theme';
import { late } from './late';
import { AwaitedScreen } from './late/awaited-screen';
import { linking } from './links';

const Stack = createNativeStackNavigator<Routes>();
const themeOn = (background: string) => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } });
const themes = { whole: themeOn(color.ground), awaited: themeOn('transparent') };

// "Contained" keeps toasts and dialogs above a sheet on iOS.
const sheet = { presentation: 'containedTransparentModal', animation: 'fade' } as const;

function FocusLayer({ children }: { children: ReactNode }): ReactNode {
  return <Layer isCovered={!useIsFocused()}>{children}</Layer>;
}

const screenLayout = ({ children }: { children: ReactNode }) => <FocusLayer>{children}</FocusLayer>;

export const Navigation = observer(function Navigation() {
  const { t } = useTranslation();
  const { capture, dialogs } = useAppState();
  const { screens } = late;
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
          theme={screens ? themes.whole : themes.awaited}
          linking={linking}
          onStateChange={dialogs.close}
          documentTitle={{ formatter: () => t('appName') }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
            <Stack.Screen name="Home" component={screens?.HomeScreen ?? AwaitedScreen} />
            <Stack.Screen name="Order" component={screens?.OrderScreen ?? AwaitedScreen} />
            <Stack.Screen name="Settings" component={screens?.SettingsScreen ?? AwaitedScreen} />
            <Stack.Group screenOptions={sheet}>
              <Stack.Screen name="Typing" component={screens?.TypingScreen ?? AwaitedScreen} />
              <Stack.Screen name="Share" component={screens?.ShareScreen ?? AwaitedScreen} />
              <Stack.Screen name="Join" component={JoinScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </NavigationContainer>
      </Layer>
      {screens && <screens.DialogHost />}
      <Shields />
    </>
  );
});
