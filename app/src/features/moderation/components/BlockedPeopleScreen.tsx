import type { Person } from '@reforco/contract';
import type { ReactElement } from 'react';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { Avatar, Button, Card, Text } from '@/shared/components/ui';
import { useBlockedPeople, useUnblock } from '../hooks/useBlocks';
import { useModerationStrings } from '../strings';

function BlockedPerson({ person }: { person: Person }): ReactElement {
  const t = useModerationStrings();
  const unblockMutation = useUnblock(person);
  return (
    <Card outlined className="flex-row flex-wrap items-center justify-end gap-3">
      <Avatar person={person} hue="grey" />
      <Text variant="cardTitle" className="min-w-32 flex-1">
        {person.displayName}
      </Text>
      <Button
        label={t('blocked.undo')}
        aria-label={t('blocked.undoFor', { name: person.displayName })}
        variant="secondary"
        size="small"
        busy={unblockMutation.isPending}
        onPress={unblockMutation.mutate}
      />
    </Card>
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const t = useModerationStrings();
  const people = useBlockedPeople();
  return (
    <BackScreen title={t('blocked.title')} scroll={false}>
      <PagedList
        query={people}
        renderItem={(person) => <BlockedPerson person={person} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('blocked.emptyTitle')}
            text={t('blocked.emptyText')}
          />
        }
      />
    </BackScreen>
  );
}
