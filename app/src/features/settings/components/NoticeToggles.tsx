import { type NoticeTopic, noticeTopicNames, noticeTopics } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { useOnline } from '@/shared/api';
import { type IconName, RowGroup, SegmentedSwitch, Text, ToggleRow } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { PushWarning } from '@/shared/push';
import { usePreferences } from '../hooks/usePreferences';
import { useSettingsStrings } from '../strings';
import { Section } from './Section';

const icons: Record<NoticeTopic, IconName> = {
  callUps: 'megaphone-outline',
  roster: 'people-outline',
  chat: 'chatbubble-outline',
  money: 'wallet-outline',
  reminders: 'alarm-outline',
};

export function NoticeToggles(): ReactElement {
  const t = useSettingsStrings();
  const language = useLanguage();
  const online = useOnline();
  const [preferences, change] = usePreferences();
  const [channel, setChannel] = useState<'mutedInApp' | 'mutedByMail'>('mutedInApp');
  const muted = preferences[channel];
  const channelNote = channel === 'mutedInApp' ? 'inAppNote' : 'byMailNote';

  function setTopicEnabled(topic: NoticeTopic, enabled: boolean): void {
    const others = muted.filter((each) => each !== topic);
    change({ [channel]: enabled ? others : [...others, topic] });
  }

  return (
    <Section title={t('notices.title')}>
      <PushWarning />
      <SegmentedSwitch
        label={t('notices.title')}
        options={[
          { value: 'mutedInApp', label: t('notices.inApp') },
          { value: 'mutedByMail', label: t('notices.byMail') },
        ]}
        value={channel}
        onChange={setChannel}
      />
      <Text variant="caption" tone="grey" className="px-1">
        {t(`notices.${online ? channelNote : 'offlineNote'}`)}
      </Text>
      <RowGroup>
        {noticeTopics.map((topic) => (
          <ToggleRow
            key={topic}
            icon={icons[topic]}
            title={noticeTopicNames[topic][language]}
            detail={t(`topics.${topic}`)}
            value={!muted.includes(topic)}
            disabled={!online}
            onChange={(enabled) => setTopicEnabled(topic, enabled)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
