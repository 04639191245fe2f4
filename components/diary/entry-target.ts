import { createContext } from 'react';
import type { View } from 'react-native';

/** The entry that a link leads to, and how its page brings it into view. */
export type EntryTarget = { id: string; reveal: (entry: View | null) => void };

export const EntryTargetContext = createContext<EntryTarget | undefined>(undefined);
