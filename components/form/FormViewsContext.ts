import { createContext } from 'react';
import type { TextInput, View } from 'react-native';

/** A form's views by field name. */
export interface FormViews {
  /** For the Next key. react-hook-form's `setFocus` waits for a timer, and a digit typed meanwhile would go astray. */
  readonly inputs: Map<string, TextInput | null>;
  /** For scrolling to an error. */
  readonly fields: Map<string, View | null>;
}

export const FormViewsContext = createContext<FormViews | null>(null);
