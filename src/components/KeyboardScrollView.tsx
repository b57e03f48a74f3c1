import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import {
  Keyboard,
  ScrollView,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';

/** Room under a revealed input for its hint or error. */
const INPUT_MARGIN = 48;

/**
 * A ScrollView for use inside a KeyboardAvoidingView. iOS does not scroll when
 * the view shrinks for the keyboard, so this brings the focused input back into view.
 */
export function KeyboardScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }) {
  const scrollRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scrollRef.current,
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      focusedInputRef.current?.measureInWindow(
        (_inputX, inputY, _inputWidth, inputHeight) => {
          scrollView
            ?.getNativeScrollRef()
            ?.measureInWindow((_x, y, _width, height) => {
              const hiddenHeight =
                inputY + inputHeight + INPUT_MARGIN - (y + height);
              const distance = Math.min(hiddenHeight, inputY - y);
              if (distance > 0)
                scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
            });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onFocus={event => {
        // A sheet's events also bubble to the screen under it.
        event.stopPropagation();
        focusedInputRef.current = event.target;
      }}
      onBlur={() => {
        focusedInputRef.current = null;
      }}
      {...props}
    />
  );
}
