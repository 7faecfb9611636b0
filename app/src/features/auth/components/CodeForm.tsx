import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FormTextField } from '@/shared/components/ui';
import { fontFamilies } from '@/shared/theme';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { useAuthStrings } from '../strings';

const digits = { fontFamily: fontFamilies.semibold, fontSize: 20, letterSpacing: 6 };

interface CodeFormProps {
  email: string;
  submitLabel: string;
  redeem: (code: string) => Promise<void>;
}

export function CodeForm({ email, submitLabel, redeem }: CodeFormProps): ReactElement {
  const t = useAuthStrings();
  const { control, submit, submitIfWhole, submitting, resend, resending } = useCodeEntry(
    email,
    redeem,
  );
  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint')}
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={digits}
        onChangeText={submitIfWhole}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} busy={submitting} className="pt-2" onPress={submit} />
      <Button
        label={t('code.resend')}
        variant="link"
        size="small"
        busy={resending}
        onPress={resend}
      />
    </View>
  );
}
