import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Scrolls a form to one of its fields. contentRef wraps all fields inside the scroll view. */
export function useFieldScroller() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<string, View | null>()).current;
  return {
    scrollRef,
    contentRef,
    registerField: (name: string) => (view: View | null) => {
      fieldViews.set(name, view);
    },
    scrollToField(name: string) {
      // Waits a frame, because an error can expand the section that holds the field.
      requestAnimationFrame(() => {
        if (contentRef.current) {
          fieldViews
            .get(name)
            ?.measureLayout(contentRef.current, (_x, y) =>
              scrollRef.current?.scrollTo({ y, animated: false }),
            );
        }
      });
    },
  };
}
