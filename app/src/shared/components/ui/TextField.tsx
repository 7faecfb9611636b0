import { characterCount } from '@reforco/contract';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, use, useRef, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { colors, typeScale, withOpacity } from '@/shared/theme';
import { Field, fieldBox, type FieldProps } from './Field';
import { FieldScrollContext } from './field-scroll-context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// No line height: on iOS it pushes a one-line input's text off centre.
const inputFace = {
  color: colors.white,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};

// iOS also tints the caret with this colour. Android draws it opaque behind the selected text.
const selectionColor = Platform.OS === 'ios' ? colors.lime : withOpacity('lime', 0.35);

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  /** Shows a counter. Typing past it stays possible, so that pasted text is never cut. */
  maxCharacters?: number;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function Counter({ text, max }: { text: string; max: number }): ReactElement {
  const count = characterCount(text);
  return (
    <Text variant="caption" tone={count > max ? 'coral' : 'quiet'} tabular>
      {count}/{max}
    </Text>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  maxCharacters,
  icon,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const scroller = use(FieldScrollContext);
  const fieldRef = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  const counter = maxCharacters !== undefined && <Counter text={input.value} max={maxCharacters} />;
  return (
    <Field ref={fieldRef} {...{ label, hideLabel, hint, error, className, counter }}>
      <View className={fieldBox({ error, focused })}>
        {icon && <Icon name={icon} size={18} tone={focused ? 'lime' : 'grey'} />}
        {prefix ? <Text tone="grey">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.lime}
          selectionColor={selectionColor}
          selectionHandleColor={colors.lime}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 self-stretch web:outline-none',
            input.multiline && 'max-h-40 py-3.5',
            input.multiline && input.numberOfLines === undefined && 'min-h-24',
          )}
          style={[inputFace, style]}
          onFocus={(event) => {
            setFocused(true);
            scroller?.setFocusedField(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            scroller?.setFocusedField(null);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? <Text tone="grey">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}
