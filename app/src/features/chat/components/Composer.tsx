import { characterCount, limits, newMessageSchema } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics, IconButton, Text, TextField } from '@/shared/components/ui';
import { enqueue, saveDraft, useOutbox } from '@/state/outbox';
import { useChatStrings } from '../strings';

const { max } = limits.chatMessage;
const MAX_VISIBLE_LINES = 5;

interface ComposerProps {
  callUpId: string;
  onSend: () => void;
}

export function Composer({ callUpId, onSend }: ComposerProps): ReactElement {
  const t = useChatStrings();
  const draft = useOutbox(({ drafts }) => drafts[callUpId] ?? '');
  const text = newMessageSchema.shape.text.safeParse(draft).data;
  const excessCount = text ? 0 : characterCount(draft) - max;

  function sendDraft(): void {
    if (!text) return;
    haptics.tap();
    enqueue(callUpId, text);
    saveDraft(callUpId, '');
    onSend();
  }

  return (
    <>
      {excessCount > 0 && (
        <Text role="alert" variant="caption" tone="coral">
          {t('tooLong', { max, count: excessCount })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextField
          label={t('field')}
          hideLabel
          placeholder={t('placeholder')}
          multiline
          numberOfLines={MAX_VISIBLE_LINES}
          value={draft}
          onChangeText={(typed) => saveDraft(callUpId, typed)}
          className="flex-1"
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('send')}
          disabled={!text}
          onPress={sendDraft}
          className="mb-1"
        />
      </View>
    </>
  );
}
