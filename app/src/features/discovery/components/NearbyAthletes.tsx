import { limits, type Point, type Sport, sportNames, sports } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/shared/api';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { Sheet } from '@/shared/components/layout';
import { Chip, ChipRow, FieldButton, sportLooks } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { homeOf, type NamedPoint, PlaceSearch, usePlaceName } from '@/shared/places';
import { useNearbyAthletes } from '../hooks/useAthletes';
import { useDiscoveryStrings } from '../strings';
import { AthleteCard } from './AthleteCard';

const km = limits.nearbyAthletesKm;

interface SportFilterProps {
  value: Sport | undefined;
  onChange: (sport: Sport | undefined) => void;
}

function SportFilter({ value, onChange }: SportFilterProps): ReactElement {
  const t = useDiscoveryStrings();
  const language = useLanguage();
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('nearby.allSports')}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      {sports.map((sport) => (
        <Chip
          key={sport}
          role="radio"
          label={sportNames[sport][language]}
          icon={sportLooks[sport].icon}
          selected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
    </ChipRow>
  );
}

function AthletesAround({ home }: { home: Point }): ReactElement {
  const t = useDiscoveryStrings();
  const [sport, setSport] = useState<Sport>();
  const [chosen, setChosen] = useState<NamedPoint>();
  const [choosing, setChoosing] = useState(false);
  const homeTown = usePlaceName(home);
  const centre = chosen ?? home;
  const athletes = useNearbyAthletes(centre, sport);
  const choose = (): void => setChoosing(true);

  function searchAround(place: NamedPoint): void {
    setChosen(place);
    setChoosing(false);
  }

  return (
    <>
      <PagedList
        query={athletes}
        header={
          <View className="-mb-2 gap-2">
            <FieldButton
              icon="location-outline"
              label={t('nearby.around', { km })}
              value={chosen?.name ?? homeTown ?? t('nearby.home')}
              onPress={choose}
            />
            <SportFilter value={sport} onChange={setSport} />
          </View>
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={t('nearby.emptyTitle')}
            text={t('nearby.emptyText', { km })}
            action={{ label: t('nearby.elsewhere'), onPress: choose }}
          />
        }
        renderItem={(athlete) => <AthleteCard athlete={athlete} sport={sport} />}
      />
      <Sheet
        visible={choosing}
        icon="location-outline"
        title={t('nearby.choose')}
        onClose={() => setChoosing(false)}
      >
        <PlaceSearch
          purpose="area"
          label={t('nearby.place')}
          near={centre}
          onChange={searchAround}
        />
      </Sheet>
    </>
  );
}

export function NearbyAthletes(): ReactElement | null {
  const home = homeOf(useMe());
  return home && <AthletesAround home={home} />;
}
