import { Inject, Injectable } from '@nestjs/common';
import { isInPortugal, type Place } from '@reforco/contract';
import { z } from 'zod';
import { LOG, type Log } from '../../platform/monitoring/log';
import { SETTINGS, type Settings } from '../../platform/settings';

const LONGEST_WAIT_MS = 1500;
const MOST_RESULTS = 5;

const text = z.string().optional();

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({ name: text, street: text, housenumber: text, city: text, type: text }),
});

const answerSchema = z.object({ features: z.array(featureSchema) });

/** What has an extent, so that its point is only the middle. */
const wideTypes = ['street', 'locality', 'district', 'city', 'county', 'state', 'country'];

function toPlace({ geometry, properties }: z.output<typeof featureSchema>): Place {
  const [lng, lat] = geometry.coordinates;
  const { name, street, housenumber, city, type = '' } = properties;
  const shown = name ?? [street, housenumber].filter(Boolean).join(' ');
  return {
    name: shown,
    lat,
    lng,
    approximate: wideTypes.includes(type),
    area: city === shown ? undefined : city,
  };
}

/** The operator's own Photon, which knows streets and buildings. */
@Injectable()
export class Photon {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Empty when there is no Photon, or it is down or slow. */
  async search(q: string): Promise<Place[]> {
    const address = this.settings.GEOCODER_URL?.replace(/(\/api)?\/*$/, '/api');
    if (!address) return [];
    const query = new URLSearchParams({ q, countrycode: 'PT', limit: String(MOST_RESULTS) });
    try {
      const response = await fetch(`${address}?${query}`, {
        signal: AbortSignal.timeout(LONGEST_WAIT_MS),
      });
      if (!response.ok) throw new Error(`Photon answered ${response.status}`);
      const { features } = answerSchema.parse(await response.json());
      return features.map(toPlace).filter((place) => place.name !== '' && isInPortugal(place));
    } catch (err) {
      this.log.warn({ err }, 'address search went on without Photon');
      return [];
    }
  }
}
