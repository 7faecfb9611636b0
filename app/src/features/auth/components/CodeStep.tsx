import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Button, IconDisc, Text } from '@/shared/components/ui';
import { signInWithCode } from '../api/auth-api';
import { useAuthStrings } from '../strings';
import { CodeForm } from './CodeForm';

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const t = useAuthStrings();
  useAndroidBackButton(onBack);
  return (
    <View className="gap-4">
      <View className="items-center gap-1 pb-2">
        <IconDisc icon="mail-unread-outline" hue="blue" size={80} />
        <Text role="heading" variant="title" className="pb-1 pt-4 text-center">
          {t('code.title')}
        </Text>
        <Text variant="supporting" tone="grey" className="text-center">
          {t('code.sentTo')}
        </Text>
        <Text weight="semibold" className="w-full text-center">
          {email}
        </Text>
      </View>
      <View className="rounded-2xl bg-card p-5 pb-2">
        <CodeForm
          email={email}
          submitLabel={t('code.signIn')}
          redeem={(code) => signInWithCode(email, code)}
        />
      </View>
      <Button
        label={t('code.changeEmail')}
        variant="ghost"
        size="small"
        icon="arrow-back"
        onPress={onBack}
      />
    </View>
  );
}
