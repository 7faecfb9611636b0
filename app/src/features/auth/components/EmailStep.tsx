import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FormTextField, Logo, Notice, Text } from '@/shared/components/ui';
import { useSession } from '@/state/session';
import { useSignInOptions } from '../hooks/useSignInOptions';
import { useAuthStrings } from '../strings';
import { LegalNote } from './LegalNote';

interface EmailStepProps {
  email: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ email, onCodeSent }: EmailStepProps): ReactElement {
  const t = useAuthStrings();
  const lapsed = useSession((session) => session.status === 'signedOut' && session.lapsed);
  const { control, sendCode, sendingCode, tryPasskey, tryingPasskey } = useSignInOptions(
    email,
    onCodeSent,
  );

  return (
    <View className="gap-4">
      <View className="items-center gap-3 pb-5">
        <Logo size={96} />
        <Text role="heading" variant="hero">
          Reforço
        </Text>
        <Text tone="grey" className="text-center">
          {t('pitch')}
        </Text>
      </View>
      {lapsed && <Notice hue="yellow" text={t('lapsed')} />}
      <View className="gap-4 rounded-2xl bg-card p-5">
        <FormTextField
          control={control}
          name="email"
          label={t('email')}
          placeholder={t('emailExample')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
        <Button label={t('sendCode')} busy={sendingCode} onPress={sendCode} />
      </View>
      <Button
        label={t('usePasskey')}
        variant="secondary"
        icon="finger-print"
        busy={tryingPasskey}
        disabled={sendingCode}
        onPress={tryPasskey}
      />
      <LegalNote />
    </View>
  );
}
