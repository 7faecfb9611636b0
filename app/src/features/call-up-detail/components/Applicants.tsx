import type { Applicant } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  IconButton,
  PersonCard,
  Quote,
  SectionHeading,
  StatusPill,
  Text,
} from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useReply } from '../hooks/useReply';
import { standingOf } from '../standing';
import { useCallUpStrings } from '../strings/screen';
import type { StartTask } from '../tasks';
import { Decision } from './Decision';
import type { ActingSectionProps } from './props';

const AT_A_TIME = 15;

interface ApplicantCardProps {
  application: Applicant;
  start: StartTask;
}

function ApplicantCard({ application, start }: ApplicantCardProps): ReactElement {
  const t = useCallUpStrings();
  const navigation = useAppNavigation();
  const reply = useReply(application.id);
  const { athlete, message, latestReview, actions, whyNot } = application;
  const standing = reply.onItsWay ?? standingOf(application);
  const mayReject = actions.includes('reject');
  const isUndecided = standing === 'applied' && mayReject;
  // A card that folded up at once would slide the next one's buttons under a double tap.
  const isUnfolded = isUndecided || reply.wasSent;

  const outcome = (
    <View className="flex-row items-center">
      <StatusPill state={standing} />
      {standing === 'accepted' && mayReject && (
        <IconButton
          icon="close"
          label={t('do.remove', { name: athlete.displayName })}
          disabled={Boolean(reply.onItsWay)}
          className="-mr-2.5"
          onPress={() => start({ kind: 'remove', application })}
        />
      )}
    </View>
  );

  return (
    <PersonCard
      person={athlete}
      as="athlete"
      trailing={!isUndecided && outcome}
      onPress={() => navigation.push('PublicProfile', { userId: athlete.id })}
    >
      {message && (isUnfolded || standing === 'accepted') ? (
        <Text variant="supporting" tone="grey">
          “{message}”
        </Text>
      ) : null}
      {isUnfolded && latestReview && (
        <Quote
          source={t('latestReview')}
          stars={latestReview.stars}
          text={latestReview.comment}
          numberOfLines={2}
        />
      )}
      {isUndecided && (
        <Decision
          no={{ label: t('do.reject'), onPress: () => reply.send('rejected') }}
          yes={{ label: t('do.accept'), onPress: () => reply.send('accepted') }}
          whyNotYes={whyNot.accept?.message}
        />
      )}
    </PersonCard>
  );
}

/** They keep the order in which they applied, so that a decision never reshuffles the list. */
export function Applicants({ callUp, start }: ActingSectionProps): ReactElement | null {
  const t = useCallUpStrings();
  const [most, setMost] = useState(AT_A_TIME);
  const applications = callUp.applications.filter(
    (application) => standingOf(application) !== 'withdrawn',
  );
  if (applications.length === 0) return null;
  const shown = applications.filter(({ state }, place) => place < most || state === 'accepted');
  return (
    <View className="gap-3">
      <SectionHeading title={t('applicants', { total: applications.length })} />
      {shown.map((application) => (
        <ApplicantCard key={application.id} application={application} start={start} />
      ))}
      {shown.length < applications.length && (
        <Button
          label={t('showMore')}
          variant="secondary"
          onPress={() => setMost(most + AT_A_TIME)}
        />
      )}
    </View>
  );
}
