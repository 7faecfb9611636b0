import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/shared/theme';
import { useCommonStrings } from '../strings';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
  busy?: boolean;
}

export function SearchField({ busy, ...field }: SearchFieldProps): ReactElement {
  const t = useCommonStrings();
  return (
    <TextField
      icon="search-outline"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        <>
          {busy && <ActivityIndicator aria-label={t('loading')} color={colors.grey} />}
          {field.value !== '' && (
            <IconButton
              icon="close-circle"
              label={t('clear')}
              className="-mx-3"
              onPress={() => field.onChangeText('')}
            />
          )}
        </>
      }
      {...field}
    />
  );
}
