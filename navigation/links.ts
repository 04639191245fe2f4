import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { TabParams } from '@/hooks/routes';
import { GOOGLE_RETURN_PATH } from '@/src/services/google-sign-in';

import { takeLaunchLink } from './launch-link';

const UNKNOWN_LINK = { routes: [{ name: 'Dashboard', params: { unknownLink: true } }] };

/** The same paths serve the app's scheme and the web build. */
export const linking: LinkingOptions<TabParams> = {
  prefixes: [createURL('/'), 'schooldiary://'],
  filter: (url) => !url.includes(GOOGLE_RETURN_PATH),
  getInitialURL: takeLaunchLink,
  config: {
    screens: {
      Dashboard: '',
      DiaryTab: {
        initialRouteName: 'Diary',
        screens: {
          Diary: 'diary/:date?',
          Homework: 'homework',
          Search: 'search',
          Test: 'tests/:id',
          Subjects: 'subjects',
        },
      },
      Timetable: 'timetable',
      Attendance: 'attendance',
      MoreTab: {
        initialRouteName: 'More',
        screens: {
          More: 'more',
          Remarks: 'more/remarks',
          Remark: 'more/remarks/:id',
          Requests: 'more/requests',
          NewRequest: 'more/requests/new',
          Request: 'more/requests/:id',
          Subjects: 'more/subjects',
          Settings: 'more/settings',
        },
      },
    },
  },
  getStateFromPath: (path, config) => {
    // The usual launch, which need not wait for the table above to be compiled.
    if (path === '/') return { routes: [{ name: 'Dashboard' }] };
    try {
      return getStateFromPath(path, config) ?? UNKNOWN_LINK;
    } catch {
      // A broken percent escape.
      return UNKNOWN_LINK;
    }
  },
};
