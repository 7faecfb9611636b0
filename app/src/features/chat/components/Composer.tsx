import { characterCount, limits, newMessageSchema } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics, IconButton, Text, TextField } from '@/shared/components/ui';
import { enqueue, saveDraft, useOutbox } from '../outbox';
import { useChatStrings } from '../strings';

const { max } = limits.chatMessage;
const ROUGHLY_ONE_LINE = 24;
const MOST_LINES = 5;

function linesFor(text: string): number {
  const lines = text
    .split('\n')
    .reduce((sum, { length }) => sum + Math.max(1, Math.ceil(length / ROUGHLY_ONE_LINE)), 0);
  return Math.min(lines, MOST_LINES);
}

interface ComposerProps {
  callUpId: string;
  onSend: () => void;
}

export function Composer({ callUpId, onSend }: ComposerProps): ReactElement {
  const t = useChatStrings();
  const draft = useOutbox(({ drafts }) => drafts[callUpId] ?? '');
  const text = newMessageSchema.shape.text.safeParse(draft).data;
  const excess = text ? 0 : characterCount(draft) - max;

  function send(): void {
    if (!text) return;
    haptics.tap();
    enqueue(callUpId, text);
    saveDraft(callUpId, '');
    onSend();
  }

  return (
    <>
      {excess > 0 && (
        <Text role="alert" variant="caption" tone="coral">
          {t('tooLong', { max, count: excess })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextField
          label={t('field')}
          hideLabel
          placeholder={t('placeholder')}
          multiline
          numberOfLines={linesFor(draft)}
          value={draft}
          onChangeText={(typed) => saveDraft(callUpId, typed)}
          className="flex-1"
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('send')}
          disabled={!text}
          onPress={send}
          className="mb-1"
        />
      </View>
    </>
  );
}
