import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/App';

void preventAutoHideAsync();
// While the database opens, so that the first screen has its icons.
void Promise.allSettled([Ionicons.loadFont(), MaterialIcons.loadFont()]);
registerRootComponent(App);
