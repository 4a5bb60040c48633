import { createContext, type RefObject, useCallback } from 'react';
import type { ScrollView, View } from 'react-native';

/** The space kept above the view, which fits the label of an input. */
const TOP_CLEARANCE = 32;

type ScrollToField = (fieldView: Pick<View, 'measureLayout'>) => void;

/** Scrolls a field's view to the top of the enclosing form. */
export const ScrollToFieldContext = createContext<ScrollToField | null>(null);

export function useScrollToField(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): ScrollToField {
  return useCallback(
    (fieldView) => {
      if (!contentRef.current) return;
      fieldView.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(y - TOP_CLEARANCE, 0) });
      });
    },
    [scrollViewRef, contentRef],
  );
}
