import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { bootstrap } from './bootstrap';

void preventAutoHideAsync();
void bootstrap();
registerRootComponent(App);
