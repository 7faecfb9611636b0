import { useNavigation } from '@react-navigation/native';
import { type ReportAction, type ReportCase, reportReasonNames } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Card, Notice, PersonRow, Quote, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useLiveTimeFormat } from '@/shared/time';
import { resolveReport } from '../../api/support-api';
import { DecisionButton, type DecisionLook } from '../DecisionButton';
import { useReportStrings } from './strings';

const actionLooks: Record<ReportAction, DecisionLook> = {
  dismiss: { icon: 'archive-outline', hue: 'grey' },
  hide: { icon: 'eye-off-outline', hue: 'yellow' },
  suspend: { icon: 'ban-outline', hue: 'red' },
};

function ReportActions({ report }: { report: ReportCase }): ReactElement {
  const t = useReportStrings();
  const { id, actions, subject, reported } = report;
  if (actions.length === 0) return <Notice hue="yellow" text={t('ownCase')} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => {
        const effect = t(`${action}.text`, { name: reported.displayName });
        const hides = action !== 'dismiss' && actions.includes('hide');
        return (
          <DecisionButton
            key={action}
            {...actionLooks[action]}
            label={t(`${action}.label`)}
            text={hides ? `${t(`hiding.${subject}`)} ${effect}` : effect}
            confirmLabel={t(`${action}.confirm`)}
            doneText={t(`${action}.done`)}
            decide={(note) => resolveReport(id, { action, note })}
          />
        );
      })}
    </View>
  );
}

export function ReportCard({ report }: { report: ReportCase }): ReactElement {
  const t = useReportStrings();
  const language = useLanguage();
  const time = useLiveTimeFormat();
  const navigation = useNavigation();
  const { reported, content } = report;
  const subject = t(`subject.${report.subject}`);
  return (
    <Card feature role="group" aria-label={`${subject}, ${reported.displayName}`} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge hue="red" icon="flag" label={reportReasonNames[report.reason][language]} />
        <Text variant="caption" tone="grey">
          {subject} · {time.ago(report.createdAt)}
        </Text>
      </View>
      <PersonRow
        person={reported}
        as={report.subject === 'call_up' ? 'organizer' : 'athlete'}
        onPress={() => navigation.navigate('PublicProfile', { userId: reported.id })}
      />
      <View className="gap-2">
        {content ? <Quote source={subject} text={content} /> : null}
        <Quote source={t('reportedBy', { name: report.reporterName })} text={report.details} />
      </View>
      <ReportActions report={report} />
    </Card>
  );
}
