import { createContext } from 'react';
import type { View } from 'react-native';

interface FieldScroller {
  scrollToField: (field: View | null) => void;
  setFocusedField: (field: View | null) => void;
}

/** Provided by the nearest FieldScrollView. Null for a field outside one, such as in a footer. */
export const FieldScrollContext = createContext<FieldScroller | null>(null);
