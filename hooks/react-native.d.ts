import 'react-native';

declare module 'react-native' {
  interface ScrollView {
    /** React Native and react-native-web both have it, but the published types leave it out. */
    getInnerViewRef(): View | null;
  }
}
