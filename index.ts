import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from '@/navigation/Root';
// The system may start the app for the background task alone, with no screen to import it.
import '@/src/state/background-poll';

void preventAutoHideAsync();
registerRootComponent(Root);
