import { createContext } from 'react';

import type { useAskAbout } from '@/hooks/use-ask-about';

/** One for all the pages, since the hook follows the whole timetable. */
export const AskAboutContext = createContext<ReturnType<typeof useAskAbout> | undefined>(undefined);
