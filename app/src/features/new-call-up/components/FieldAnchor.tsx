import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';

const Reveal = createContext<((field: View) => void) | null>(null);

interface FormScrollProps {
  scroll: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function FormScroll({ scroll, children }: FormScrollProps): ReactElement {
  const content = useRef<View>(null);

  function reveal(field: View): void {
    if (!content.current) return;
    Keyboard.dismiss();
    field.measureLayout(content.current, (_, y) => scroll.current?.scrollTo({ y }));
  }

  return (
    <View ref={content} collapsable={false} className="gap-5">
      <Reveal value={reveal}>{children}</Reveal>
    </View>
  );
}

interface FieldAnchorProps {
  ref: Ref<{ focus: () => void }>;
  className?: string;
  children: ReactNode;
}

/** The form focuses its first faulty field. A picker cannot take focus, so it scrolls into view. */
export function FieldAnchor({ ref, ...props }: FieldAnchorProps): ReactElement {
  const reveal = use(Reveal);
  const field = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => field.current && reveal?.(field.current) }));
  return <View ref={field} collapsable={false} {...props} />;
}
