import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useCommonStrings } from '../strings';
import { IconButton } from '../ui/IconButton';
import { Screen, type ScreenBodyProps } from './Screen';
import { TitleBar, type Titled } from './TitleBar';

interface BackScreenProps extends ScreenBodyProps, Titled {
  trailing?: ReactNode;
}

export function BackScreen({ title, subtitle, trailing, ...body }: BackScreenProps): ReactElement {
  const t = useCommonStrings();
  const navigation = useNavigation();
  const back = (
    <IconButton icon="arrow-back" tone="white" label={t('back')} onPress={navigation.goBack} />
  );
  return (
    <Screen
      header={<TitleBar title={title} subtitle={subtitle} leading={back} trailing={trailing} />}
      {...body}
    />
  );
}
