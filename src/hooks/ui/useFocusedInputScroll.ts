import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import {
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from '../../theme/tokens';
import { runAfterNativeMount } from './runAfterNativeMount';
import { useKeyboardInset } from './useKeyboardInset';

/** With a longer scrollEventThrottle, Android can drop the last event of a scroll. */
const FRAME_DURATION_MS = 16;

export type ScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Extends props so that the focused input stays in view when the keyboard shrinks the scroll view. */
export function useFocusedInputScroll(props: ScrollProps): ScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const offsetRef = useRef(0);
  const isKeyboardOpen = useKeyboardInset() > 0;
  useImperativeHandle(props.ref, () => scrollRef.current!, []);

  function revealInput(viewportHeight: number) {
    // measureLayout reports nothing for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + spacing.lg - viewportHeight;
        if (offsetRef.current < minOffset) {
          runAfterNativeMount(() =>
            scrollRef.current?.scrollTo({ y: minOffset, animated: false }),
          );
        }
      },
    );
  }

  return {
    scrollEventThrottle: FRAME_DURATION_MS,
    ...props,
    ref: scrollRef,
    innerViewRef: contentRef,
    onScroll(event) {
      offsetRef.current = event.nativeEvent.contentOffset.y;
      props.onScroll?.(event);
    },
    onLayout: isKeyboardOpen
      ? event => {
          revealInput(event.nativeEvent.layout.height);
          props.onLayout?.(event);
        }
      : props.onLayout,
  };
}
