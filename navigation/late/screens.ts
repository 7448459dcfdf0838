// On the web these are a second script, with the animation, gesture and dialog libraries that only they import.
export { DialogHost } from '../../components/dialogs/dialog-host';
export { HomeScreen } from '../../screens/home';
export { OrderScreen } from '../../screens/order';
export { SettingsScreen } from '../../screens/settings';
export { ShareScreen } from '../../screens/share';
export { TypingScreen } from '../../screens/typing';
