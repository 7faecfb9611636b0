import type { Message } from '@reforco/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/shared/api';
import { Icon, Text, Touchable } from '@/shared/components/ui';
import type { Unsent } from '@/state/outbox';
import { useChatStrings } from '../strings';

const bubble = 'min-h-11 max-w-[82%] gap-0.5 rounded-2xl px-3 py-2';
const mineSide = 'self-end rounded-br';

interface SentBubbleProps {
  message: Message;
  mine: boolean;
  /** The first of a run from one sender carries their name. */
  named: boolean;
  clock: string;
  onPress: () => void;
}

export function SentBubble({
  message,
  mine,
  named,
  clock,
  onPress,
}: SentBubbleProps): ReactElement {
  const { senderName, text, removed } = message;
  const onLime = mine && !removed;
  const box = clsx(
    bubble,
    mine ? mineSide : 'self-start rounded-bl',
    onLime ? 'bg-lime' : 'bg-card',
  );
  const tone = onLime ? 'ink' : 'white';
  const content = (
    <>
      {named && !mine && (
        <Text variant="caption" weight="semibold" tone="cyan" numberOfLines={1}>
          {senderName}
        </Text>
      )}
      <Text selectable tone={removed ? 'quiet' : tone}>
        {text}
      </Text>
      <Text variant="tiny" weight="regular" tone={onLime ? 'ink' : 'quiet'} className="self-end">
        {clock}
      </Text>
    </>
  );

  if (mine || removed) return <View className={box}>{content}</View>;
  return (
    <Touchable aria-label={`${senderName}: ${text}, ${clock}`} onPress={onPress} className={box}>
      {content}
    </Touchable>
  );
}

interface UnsentBubbleProps {
  message: Unsent;
  onPress: () => void;
}

export function UnsentBubble({ message, onPress }: UnsentBubbleProps): ReactElement {
  const t = useChatStrings();
  const waiting = useOnline() ? 'sending' : 'waiting';
  const { text, refusal } = message;
  const tone = refusal ? 'coral' : 'grey';
  return (
    <Touchable onPress={onPress} className={clsx(bubble, mineSide, 'bg-raised')}>
      <Text selectable>{text}</Text>
      <View className="flex-row items-center gap-1 self-end">
        <Icon name={refusal ? 'alert-circle' : 'time-outline'} size={12} tone={tone} />
        <Text variant="tiny" weight="regular" tone={tone} className="shrink">
          {t(refusal ? 'failed' : waiting)}
        </Text>
      </View>
    </Touchable>
  );
}
