import {
  Linking,
  type PressableProps,
  type TextProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

export function linkProps(url: string): TextProps {
  return { role: 'link', onPress: () => void Linking.openURL(url).catch(console.warn) };
}

/** Phones activate every role alike. */
export function keyboardProps(_role: string, _activate: () => void): PressableProps {
  return {};
}

/** For what is drawn but must not be reached, such as the page beside the open one. */
export function inertProps(isInert: boolean): ViewProps {
  return { 'aria-hidden': isInert };
}

/** A group's own label is read only where the group is one element. */
export const spokenAsOne: ViewProps = { accessible: true };

/** For a screen behind the open one. Phones detach those themselves. */
export const outOfSight: ViewStyle = {};
