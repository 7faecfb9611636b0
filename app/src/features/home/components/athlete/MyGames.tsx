import { formatEuros, type Game, isUnpaid } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { itemsOf } from '@/shared/api';
import { useCommonStrings } from '@/shared/components/strings';
import {
  Badge,
  Card,
  SectionHeading,
  type ShownState,
  SportIcon,
  stateLooks,
  StatusPill,
  Text,
} from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import type { List } from '../../hooks/useCallUpLists';
import { useHomeStrings } from '../../strings';
import { ShowMore } from './ShowMore';

/** Few enough to leave new call-ups in view beneath them. */
const COLLAPSED_GAME_COUNT = 2;

function getGameStatus(game: Game): ShownState {
  if (game.state === 'paid') return 'confirmed';
  return isUnpaid(game) ? game.applicationState : game.state;
}

function GameCard({ game }: { game: Game }): ReactElement {
  const common = useCommonStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  const status = getGameStatus(game);
  return (
    <Card
      hue={stateLooks[status].hue}
      onPress={() => navigation.navigate('CallUp', { id: game.id })}
      className="flex-row items-center gap-3"
    >
      <SportIcon sport={game.sport} size={40} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="cardTitle">{time.dayAndClock(game.startsAt, game.timeZone)}</Text>
          <StatusPill state={status} />
        </View>
        <Text variant="label" weight="regular" tone="grey" numberOfLines={1}>
          {formatEuros(game.payCents, language)} · {game.venueName}
        </Text>
        {game.unreadMessages > 0 && (
          <View className="flex-row">
            <Badge
              hue="green"
              icon="chatbubble"
              label={common('callUp.unread', { count: game.unreadMessages })}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

export function MyGames({ games }: { games: List<Game> }): ReactElement {
  const t = useHomeStrings();
  const [expanded, setExpanded] = useState(false);
  const allGames = itemsOf(games.data);
  const toggle = {
    label: t(expanded ? 'games.fewer' : 'games.all', { total: allGames.length }),
    onPress: () => setExpanded(!expanded),
  };
  return (
    <View role="group" aria-label={t('games.title')} className="gap-2 pb-1">
      <SectionHeading
        title={t('games.title')}
        action={allGames.length > COLLAPSED_GAME_COUNT ? toggle : undefined}
        className="pb-1"
      />
      {(expanded ? allGames : allGames.slice(0, COLLAPSED_GAME_COUNT)).map((game) => (
        <GameCard key={game.id} game={game} />
      ))}
      {expanded && <ShowMore list={games} />}
    </View>
  );
}
