// The package ships no types. These are the props that components/ui/Segmented.tsx uses.
declare module 'react-native-switch-selector' {
  import type { ComponentType, ReactNode } from 'react';
  import type { TouchableOpacityProps } from 'react-native';

  const SwitchSelector: ComponentType<{
    options: { label: string; value: number; customIcon: ReactNode }[];
    initial: number;
    value: number;
    onPress: (index: number) => void;
    touchableProps: TouchableOpacityProps;
    height: number;
    hasPadding: boolean;
    valuePadding: number;
    animationDuration: number;
    buttonColor: string;
    backgroundColor: string;
    borderColor: string;
  }>;
  export default SwitchSelector;
}
