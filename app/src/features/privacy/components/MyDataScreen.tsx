import type { ReactElement } from 'react';
import { BackScreen } from '@/shared/components/layout';
import { Button, Notice, Row, RowGroup, Text } from '@/shared/components/ui';
import { useDataDownload } from '../hooks/useDataDownload';
import { usePrivacyStrings } from '../strings';

const contents = [
  ['account', 'person-outline'],
  ['matches', 'calendar-outline'],
  ['money', 'wallet-outline'],
  ['people', 'chatbubbles-outline'],
] as const;

export function MyDataScreen(): ReactElement {
  const t = usePrivacyStrings();
  const { busy, start } = useDataDownload();
  return (
    <BackScreen
      title={t('data.title')}
      footer={
        <Button
          label={t('data.download')}
          icon="download-outline"
          busy={busy}
          needsConnection
          onPress={start}
        />
      }
    >
      <Text tone="grey">{t('data.intro')}</Text>
      <RowGroup title={t('data.contents')}>
        {contents.map(([part, icon]) => (
          <Row
            key={part}
            icon={icon}
            hue="lime"
            title={t(`data.${part}.title`)}
            detail={t(`data.${part}.detail`)}
          />
        ))}
      </RowGroup>
      <Notice hue="blue" icon="lock-closed-outline" text={t('data.caution')} />
    </BackScreen>
  );
}
