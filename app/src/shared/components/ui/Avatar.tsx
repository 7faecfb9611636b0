import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { apiUrl } from '@/shared/api';
import type { Hue } from '@/shared/theme';
import { Icon } from './Icon';
import { Disc } from './IconDisc';
import { initialsOf } from './initials';
import { Text } from './Text';

interface AvatarProps {
  person: { displayName: string | null; photoUrl: string | null; deleted?: boolean };
  /** A picture on the phone that is not uploaded yet. */
  localUri?: string;
  size?: number;
  hue?: Hue;
}

/** The photo lies over the initials, which so stand in while it loads or if it cannot. */
export function Avatar({ person, localUri, size = 44, hue = 'blue' }: AvatarProps): ReactElement {
  const initials = person.deleted ? '' : initialsOf(person.displayName ?? '');
  const uri = localUri ?? (person.photoUrl && apiUrl(person.photoUrl));
  return (
    <Disc hue={initials ? hue : 'grey'} size={size}>
      {initials ? (
        <Text
          weight="heavy"
          tone={hue}
          allowFontScaling={false}
          style={{ fontSize: Math.max(11, size / 3), lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.45} />
      )}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Disc>
  );
}
