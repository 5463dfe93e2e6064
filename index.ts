import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/App';
import { connectEarly } from '@/services/storage/databaseFile';

void preventAutoHideAsync();
connectEarly();
registerRootComponent(App);
