import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, View } from 'react-native';
import { FieldScrollContext } from './field-scroll-context';

interface FieldAnchorProps {
  ref: Ref<{ focus: () => void }>;
  className?: string;
  children: ReactNode;
}

/** A form focuses its first invalid field. A picker cannot take focus, so it scrolls into view. */
export function FieldAnchor({ ref, ...props }: FieldAnchorProps): ReactElement {
  const scroller = use(FieldScrollContext);
  const fieldRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      scroller?.scrollToField(fieldRef.current);
    },
  }));
  return <View ref={fieldRef} collapsable={false} {...props} />;
}
