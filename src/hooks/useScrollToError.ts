import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface ScrollToError<Field> {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Returns the `onLayout` of a direct child of the scroll view that contains `fields`. */
  trackFields(...fields: Field[]): (event: LayoutChangeEvent) => void;
  scrollToError(errors: object): void;
}

/** The send button stays in the footer, so an error can appear outside the visible area. */
export function useScrollToError<Field extends string>(): ScrollToError<Field> {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByField = useRef(new Map<string, number>());
  return {
    scrollViewRef,
    trackFields:
      (...fields) =>
      ({ nativeEvent: { layout } }) =>
        fields.forEach(field => offsetsByField.current.set(field, layout.y)),
    scrollToError(errors) {
      const offsets = Object.keys(errors).map(
        field => offsetsByField.current.get(field) ?? 0,
      );
      scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) });
    },
  };
}
