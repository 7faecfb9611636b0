import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Screen } from '@/shared/components/layout';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function WelcomeScreen(): ReactElement {
  const [{ step, email }, setProgress] = useState({ step: 'email', email: '' });
  return (
    <Screen>
      <View className="w-full max-w-md grow justify-center self-center px-2">
        <Animated.View key={step} entering={FadeIn.duration(220)}>
          {step === 'email' ? (
            <EmailStep
              email={email}
              onCodeSent={(to) => setProgress({ step: 'code', email: to })}
            />
          ) : (
            <CodeStep email={email} onBack={() => setProgress({ step: 'email', email })} />
          )}
        </Animated.View>
      </View>
    </Screen>
  );
}
