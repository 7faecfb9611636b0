import { type ReactElement, type RefObject, useMemo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps, View } from 'react-native';
import { FieldScrollContext } from '../ui/field-scroll-context';

const FIELD_TOP_MARGIN = 12;

interface FieldScrollViewProps extends ScrollViewProps {
  contentClassName: string;
  scrollRef?: RefObject<ScrollView | null>;
}

/**
 * Scrolls the focused field to the top when the keyboard shrinks the viewport. The platforms
 * reveal the caret at most, which leaves the field's error and search results under the keyboard.
 */
export function FieldScrollView({
  contentClassName,
  scrollRef,
  children,
  ...props
}: FieldScrollViewProps): ReactElement {
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const scroller = useMemo(
    () => ({
      scrollToField(field: View | null): void {
        if (!field || !contentRef.current) return;
        field.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - FIELD_TOP_MARGIN }),
        );
      },
      setFocusedField(field: View | null): void {
        focusedFieldRef.current = field;
      },
    }),
    [scrollViewRef],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < viewportHeightRef.current) scroller.scrollToField(focusedFieldRef.current);
    viewportHeightRef.current = layout.height;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={handleLayout}
      {...props}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <FieldScrollContext value={scroller}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}
