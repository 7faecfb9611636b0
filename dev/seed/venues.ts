import type { NewCallUp } from '@reforco/contract';

export type Venue = Pick<NewCallUp, 'venueName' | 'lat' | 'lng'>;

/** Invented grounds in real neighbourhoods. */
export const venues = {
  alvalade: { venueName: 'Campo de Alvalade', lat: 38.7561, lng: -9.1389 },
  boavista: { venueName: 'Campo da Boavista', lat: 38.7345, lng: -9.2052 },
  campolide: { venueName: 'Pavilhão de Campolide', lat: 38.7318, lng: -9.1648 },
  lumiar: { venueName: 'Clube do Lumiar', lat: 38.7761, lng: -9.1562 },
  marvila: { venueName: 'Pavilhão de Marvila', lat: 38.7452, lng: -9.1079 },
  olivais: { venueName: 'Parque dos Olivais', lat: 38.7712, lng: -9.1098 },
  restelo: { venueName: 'Sintético do Restelo', lat: 38.7041, lng: -9.2089 },
  almada: { venueName: 'Pavilhão do Pragal, Almada', lat: 38.6718, lng: -9.1702 },
  odivelas: { venueName: 'Campo de Odivelas', lat: 38.7941, lng: -9.1812 },
  campanha: { venueName: 'Campo de Campanhã, Porto', lat: 41.1552, lng: -8.5791 },
  ramalde: { venueName: 'Pavilhão de Ramalde, Porto', lat: 41.1689, lng: -8.6452 },
  gaia: { venueName: 'Sintético do Candal, Gaia', lat: 41.1301, lng: -8.6279 },
  matosinhos: { venueName: 'Pavilhão da Praia, Matosinhos', lat: 41.1772, lng: -8.6868 },
} satisfies Record<string, Venue>;
