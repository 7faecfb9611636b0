import { formatEuros, payDeadline, type Price, priceFor, wallTimeSchema } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, CallUpPrice, Notice, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useLiveTimeFormat } from '@/shared/time';
import { typedPaySchema } from '../draft';
import type { DraftProps } from '../hooks/useCallUpForm';
import { zoneOf } from '../start';
import { useNewCallUpStrings } from '../strings';

type Quote = Price & { payCents: number; spots: number };

function useQuote({ control }: DraftProps): Quote | undefined {
  const [typedPay, spots] = useWatch({ control, name: ['payCents', 'spots'] });
  const payCents = typedPaySchema.safeParse(typedPay).data;
  return payCents ? { payCents, spots, ...priceFor(payCents, spots) } : undefined;
}

export function PriceSummary({ control }: DraftProps): ReactElement {
  const t = useNewCallUpStrings();
  const time = useLiveTimeFormat();
  const quote = useQuote({ control });
  const [start, venue] = useWatch({ control, name: ['startsAt', 'venue'] });
  const timeZone = zoneOf(venue);
  const startsAt = wallTimeSchema.safeParse({ ...start, timeZone }).data;
  const payBy = startsAt && payDeadline({ startsAt });

  return (
    <View className="gap-3">
      {quote && <CallUpPrice payCents={quote.payCents} spots={quote.spots} />}
      <Notice
        hue="cyan"
        title={t('price.nothingNow')}
        text={
          payBy && payBy > time.now
            ? t('price.payBy', { deadline: time.deadline(payBy, timeZone) })
            : t('price.payLater')
        }
      />
    </View>
  );
}

export function PublishBar({
  control,
  busy,
  onPublish,
}: DraftProps & { busy: boolean; onPublish: () => void }): ReactElement {
  const t = useNewCallUpStrings();
  const language = useLanguage();
  const quote = useQuote({ control });
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <View accessible role="status" aria-live="polite" className="min-w-28">
        <Text variant="caption" tone="grey">
          {t('price.total')}
        </Text>
        <Text variant="title" tone={quote ? 'white' : 'quiet'} tabular>
          {quote ? formatEuros(quote.totalCents, language) : '—'}
        </Text>
      </View>
      <Button
        label={t(busy ? 'publishing' : 'publish')}
        size="large"
        needsConnection
        busy={busy}
        className="grow"
        onPress={onPublish}
      />
    </View>
  );
}
