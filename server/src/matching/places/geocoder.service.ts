import { Injectable } from '@nestjs/common';
import { distanceKm, limits, type Place } from '@reforco/contract';
import { Photon } from './photon';
import { keyOf, wordsOf } from './spelling';
import { asPlace, type Town, townsBeginning, townsNamed } from './towns';
import { townsInAddress } from './towns-in-address';
import { VenuesService } from './venues.service';

const MOST_PLACES = 8;
const MOST_VENUES = 4;

/** Photon matches loosely, and may offer the same street in another part of the country. */
const FURTHEST_FROM_TOWN_KM = 40;
const SAME_PLACE_KM = 3;

function withoutRepeats(places: Place[]): Place[] {
  const isSame = (one: Place, other: Place): boolean =>
    one.name === other.name && distanceKm(one, other) < SAME_PLACE_KM;
  return places.filter(
    (place, index) => places.findIndex((other) => isSame(place, other)) === index,
  );
}

function isNearAny(place: Place, towns: Town[]): boolean {
  return towns.some((town) => distanceKm(place, town) <= FURTHEST_FROM_TOWN_KM);
}

@Injectable()
export class GeocoderService {
  constructor(
    private readonly venues: VenuesService,
    private readonly photon: Photon,
  ) {}

  async search(text: string, viewerId: string): Promise<Place[]> {
    const key = keyOf(wordsOf(text));
    if (key.length < limits.shortestAddress) return [];
    const [venues, addresses] = await Promise.all([
      this.venues.search(key, viewerId, MOST_VENUES),
      this.photon.search(text),
    ]);
    const begun = townsBeginning(key);
    const mentioned = begun.length > 0 ? [] : townsInAddress(text);
    return withoutRepeats([
      ...townsNamed(key).map(asPlace),
      ...venues,
      ...addresses.filter((address) => mentioned.length === 0 || isNearAny(address, mentioned)),
      ...[...begun, ...mentioned].slice(0, MOST_PLACES).map(asPlace),
    ]).slice(0, MOST_PLACES);
  }
}
