import type { Person, Role } from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { ReputationLine } from './ReputationLine';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePersonName } from './usePersonName';

const identityBox = 'min-w-44 flex-1 flex-row items-center gap-3';

interface PersonRowProps {
  person: Person;
  as: Role;
  onPress?: () => void;
  /** Beside the name but outside its target, so it may be a button of its own. */
  trailing?: ReactNode;
}

export function PersonRow({ person, as, onPress, trailing }: PersonRowProps): ReactElement {
  const nameOf = usePersonName();
  const identity = (
    <>
      <Avatar person={person} hue={as === 'organizer' ? 'cyan' : 'blue'} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" numberOfLines={2}>
          {nameOf(person)}
        </Text>
        {!person.deleted && <ReputationLine person={person} as={as} />}
      </View>
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {onPress && !person.deleted ? (
        <Touchable onPress={onPress} className={identityBox}>
          {identity}
          {!trailing && <Icon name="chevron-forward" size={18} />}
        </Touchable>
      ) : (
        <View className={identityBox}>{identity}</View>
      )}
      {trailing}
    </View>
  );
}

export function PersonCard({
  children,
  ...row
}: PersonRowProps & { children?: ReactNode }): ReactElement {
  const nameOf = usePersonName();
  return (
    <Card feature role="group" aria-label={nameOf(row.person)} className="gap-3">
      <PersonRow {...row} />
      {children}
    </Card>
  );
}
