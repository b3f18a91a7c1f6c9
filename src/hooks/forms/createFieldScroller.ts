import { createRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { spacing } from '../../theme/tokens';
import { runAfterNativeMount } from '../ui/runAfterNativeMount';

/** Scrolls a form to one of its fields. contentRef wraps all content of the scroll view. */
export function createFieldScroller() {
  const scrollRef = createRef<ScrollView>();
  const contentRef = createRef<View>();
  const fieldViews = new Map<string, View | null>();
  const viewport = { top: 0, height: 0 };

  function scrollIfHidden(top: number, height: number) {
    const bottom = top + height + spacing.lg;
    if (top < viewport.top || bottom > viewport.top + viewport.height) {
      runAfterNativeMount(() =>
        scrollRef.current?.scrollTo({ y: top, animated: false }),
      );
    }
  }

  return {
    contentRef,
    scrollProps: {
      ref: scrollRef,
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        viewport.top = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        viewport.height = nativeEvent.layout.height;
      },
    },
    registerField:
      (...names: string[]) =>
      (view: View | null) => {
        names.forEach(name => fieldViews.set(name, view));
      },
    /** Scrolls the field to the top unless all of it is in view. */
    revealField(name: string) {
      // Waits a frame, because an error or a list of suggestions can change the layout.
      requestAnimationFrame(() => {
        if (contentRef.current) {
          fieldViews
            .get(name)
            ?.measureLayout(contentRef.current, (_left, top, _width, height) =>
              scrollIfHidden(top, height),
            );
        }
      });
    },
  };
}
