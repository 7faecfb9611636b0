import { isFinished, isUnpaid, payDeadline } from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '@/shared/api';
import {
  Card,
  Divider,
  formatTenths,
  getCallUpStatus,
  Icon,
  IconButton,
  IconLine,
  ProgressBar,
  ReputationLine,
  StatusPill,
  Text,
} from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useHasMap, VenuePreview } from '@/shared/map';
import { useLiveTimeFormat } from '@/shared/time';
import { useEuros } from '../hooks/useEuros';
import { useHandOffs } from '../hooks/useHandOffs';
import { standingOf } from '../standing';
import { useCallUpStrings } from '../strings/screen';
import type { SectionProps } from './props';

function Venue({ callUp, children }: SectionProps & { children: ReactNode }): ReactElement {
  const t = useCallUpStrings();
  const hasMap = useHasMap();
  const { openInMaps } = useHandOffs(callUp);
  return (
    <>
      {hasMap && <VenuePreview point={callUp} height={104} />}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <IconLine icon="location-outline" tone="white" text={callUp.venueName} />
          {children}
        </View>
        <IconButton icon="navigate" variant="raised" label={t('openInMaps')} onPress={openInMaps} />
      </View>
    </>
  );
}

function Distance({ callUp: { distanceKm } }: SectionProps): ReactElement | null {
  const t = useCallUpStrings();
  const language = useLanguage();
  if (distanceKm === null) return null;
  return (
    <IconLine
      icon="home-outline"
      text={t('fromHome', { km: formatTenths(distanceKm, language) })}
    />
  );
}

function OwnRating({ callUp: { organizer } }: SectionProps): ReactElement {
  const t = useCallUpStrings();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Icon name="person-outline" size={16} />
      <Text variant="supporting" tone="grey">
        {t('byYou')}
      </Text>
      <ReputationLine person={organizer} as="organizer" />
    </View>
  );
}

function Spots({ callUp: { spots, spotsFilled } }: SectionProps): ReactElement {
  const t = useCallUpStrings();
  return (
    <View className="gap-2">
      <View accessible className="flex-row justify-between gap-3">
        <Text variant="label" weight="regular" tone="grey">
          {t('spotsFilled')}
        </Text>
        <Text variant="label" weight="bold" tabular>
          {spotsFilled} / {spots}
        </Text>
      </View>
      <ProgressBar label={t('spotsFilled')} value={spotsFilled} max={spots} />
    </View>
  );
}

export function Summary({ callUp }: SectionProps): ReactElement {
  const t = useCallUpStrings();
  const formatAmount = useEuros();
  const time = useLiveTimeFormat();
  const isOrganizer = useMe().id === callUp.organizerId;
  const ownApplication = isOrganizer ? undefined : callUp.applications[0];
  return (
    <Card
      feature
      hue={isFinished(callUp.state) ? undefined : 'lime'}
      role="group"
      aria-label={t('title')}
      className="gap-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill state={getCallUpStatus(callUp, time.now)} />
        {isOrganizer && isUnpaid(callUp) && (
          <Text variant="label" tone="yellow" className="shrink">
            {t('payBefore', { deadline: time.deadline(payDeadline(callUp), callUp.timeZone) })}
          </Text>
        )}
        {ownApplication && callUp.state !== 'cancelled' && (
          <StatusPill state={standingOf(ownApplication, callUp.bookings[0])} />
        )}
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="hero">{formatAmount(callUp.payCents)}</Text>
        <Text variant="supporting" tone="grey">
          {t('perPlayer')}
        </Text>
      </View>
      <Venue callUp={callUp}>
        {isOrganizer ? <OwnRating callUp={callUp} /> : <Distance callUp={callUp} />}
      </Venue>
      {callUp.state !== 'cancelled' && <Spots callUp={callUp} />}
      {callUp.notes ? (
        <>
          <Divider />
          <IconLine icon="document-text-outline" text={callUp.notes} />
        </>
      ) : null}
    </Card>
  );
}
