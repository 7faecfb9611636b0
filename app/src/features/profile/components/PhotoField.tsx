import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Avatar, Button, IconButton, Text } from '@/shared/components/ui';
import type { PhotoDraft } from '../hooks/usePhotoDraft';
import type { ProfileControl } from '../hooks/useProfileForm';
import { useProfileStrings } from '../strings';

interface PhotoFieldProps {
  control: ProfileControl;
  photo: PhotoDraft;
}

export function PhotoField({ control, photo }: PhotoFieldProps): ReactElement {
  const t = useProfileStrings();
  const displayName = useWatch({ control, name: 'displayName' });
  const { photoUrl, localUri, pick, remove } = photo;
  const hasPhoto = Boolean(localUri ?? photoUrl);
  return (
    <View className="flex-row items-center gap-4">
      <Avatar person={{ displayName, photoUrl }} localUri={localUri} size={80} hue="lime" />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-1">
          <Button
            label={t(hasPhoto ? 'photo.change' : 'photo.add')}
            icon="image-outline"
            variant="secondary"
            size="small"
            className="shrink"
            onPress={pick}
          />
          {hasPhoto && (
            <IconButton icon="trash-outline" label={t('photo.remove')} onPress={remove} />
          )}
        </View>
        <Text variant="caption" tone="grey">
          {t('photo.hint')}
        </Text>
      </View>
    </View>
  );
}
