import { createContext } from 'react';
import type { TextInput } from 'react-native';

/**
 * A form's text inputs by name, for moving between them. react-hook-form's `setFocus`
 * waits for a timer, and a digit typed meanwhile would land in the field before.
 */
export const InputsContext = createContext<Map<string, TextInput | null> | null>(null);
