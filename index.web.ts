import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { Root } from '@/navigation/Root';

// Google's popup returns to this same page. There it only hands its answer to the opener.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(Root);
