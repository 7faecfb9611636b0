import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { IconButton } from '../ui/IconButton';
import { ConfirmSheet } from './ConfirmSheet';
import { Screen, type ScreenBodyProps } from './Screen';
import { TitleBar, type Titled } from './TitleBar';

/** The close button, Android's back button and the swipe. Any other way out is the form's own doing. */
const backActions = ['GO_BACK', 'POP'];

interface FormScreenProps
  extends Pick<ScreenBodyProps, 'footer' | 'scrollRef' | 'children'>, Titled {
  /** Going back asks first. */
  dirty: boolean;
  /** Locks the fields and the way back. */
  busy?: boolean;
  closable?: boolean;
  trailing?: ReactNode;
}

/** Once saved, leave with `replace` or `popTo`, which are never questioned. */
export function FormScreen({
  title,
  subtitle,
  dirty,
  busy = false,
  closable = true,
  trailing,
  children,
  ...body
}: FormScreenProps): ReactElement {
  const t = useCommonStrings();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(closable && (dirty || busy), ({ data: { action } }) => {
    if (!backActions.includes(action.type)) navigation.dispatch(action);
    else if (!busy) setHeldBack(action);
  });

  const close = closable && (
    <IconButton
      icon="close"
      variant="raised"
      label={t('close')}
      disabled={busy}
      className="mr-2.5"
      onPress={navigation.goBack}
    />
  );
  return (
    <Screen
      header={<TitleBar title={title} subtitle={subtitle} trailing={trailing ?? close} />}
      {...body}
    >
      <View className="gap-5" style={{ pointerEvents: busy ? 'none' : 'auto' }}>
        {children}
      </View>
      <ConfirmSheet
        visible={heldBack !== null}
        onClose={() => setHeldBack(null)}
        icon="trash-outline"
        hue="red"
        title={t('discard.title')}
        text={t('discard.text')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keep')}
        onConfirm={() => heldBack && navigation.dispatch(heldBack)}
      />
    </Screen>
  );
}
