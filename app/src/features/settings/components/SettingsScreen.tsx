import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe, useOnline } from '@/shared/api';
import { BackScreen } from '@/shared/components/layout';
import { Row, RowGroup, SegmentedSwitch, Text, ToggleRow } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { chooseLanguage } from '@/state/language';
import { usePreferences } from '../hooks/usePreferences';
import { useSettingsStrings } from '../strings';
import { AccountRows } from './AccountRows';
import { HelpRows } from './HelpRows';
import { NoticeToggles } from './NoticeToggles';
import { Section } from './Section';

/** Each in its own language, so that it can be found from the other. */
const languageOptions = [
  { value: 'pt', label: 'Português' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const t = useSettingsStrings();
  const language = useLanguage();
  const online = useOnline();
  const { radiusKm } = useMe();
  const [{ discoverable }, change] = usePreferences();

  return (
    <BackScreen title={t('title')}>
      <View className="gap-6">
        <Section title={t('language')}>
          <SegmentedSwitch
            label={t('language')}
            options={languageOptions}
            value={language}
            onChange={chooseLanguage}
          />
        </Section>
        <RowGroup title={t('reach.title')}>
          <Row
            icon="locate-outline"
            hue="lime"
            title={t('reach.radius')}
            detail={t('reach.radiusDetail', { km: radiusKm })}
            onPress={() => navigation.navigate('Reach')}
          />
        </RowGroup>
        <NoticeToggles />
        <RowGroup title={t('privacy.title')}>
          <ToggleRow
            icon="eye-outline"
            title={t('privacy.discoverable')}
            detail={t('privacy.discoverableDetail')}
            value={discoverable}
            disabled={!online}
            onChange={(on) => change({ discoverable: on })}
          />
          <Row
            icon="ban-outline"
            title={t('privacy.blocked')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <Row
            icon="download-outline"
            title={t('privacy.myData')}
            onPress={() => navigation.navigate('MyData')}
          />
        </RowGroup>
        <HelpRows />
        <AccountRows />
        <Text variant="caption" tone="quiet" className="text-center">
          {t('about', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </BackScreen>
  );
}
