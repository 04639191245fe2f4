import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Keeps a browser's keyboard out of a view that is not in sight. Phones ignore it. */
    inert?: boolean;
  }

  interface ScrollView {
    /** React Native and react-native-web both have it, but the published types leave it out. */
    getInnerViewRef(): View | null;
  }
}
