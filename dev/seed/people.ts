import type { Level, Profile, Sport, SportProfile, UsualPosition } from '@reforco/contract';

export interface SeededPerson {
  email: string;
  /** What someone finds on signing in as this person. */
  note: string;
  profile: Profile;
}

function plays(sport: Sport, level: Level, ...positions: UsualPosition[]): SportProfile {
  return { sport, level, positions };
}

function person(
  mailbox: string,
  displayName: string,
  note: string,
  [homeLat, homeLng]: [number, number],
  sports: SportProfile[],
): SeededPerson {
  const profile = { displayName, homeLat, homeLng, radiusKm: 15, sports };
  return { email: `${mailbox}@reforco.test`, note, profile };
}

const homes = {
  alvalade: [38.7533, -9.1443],
  arroios: [38.7315, -9.135],
  benfica: [38.7508, -9.2011],
  campoDeOurique: [38.7185, -9.1662],
  lumiar: [38.7728, -9.1603],
  olivais: [38.7686, -9.1137],
  almada: [38.6803, -9.1583],
  amadora: [38.7578, -9.2245],
  cedofeita: [41.1561, -8.6211],
  paranhos: [41.1731, -8.6052],
  gaia: [41.1239, -8.6118],
  matosinhos: [41.1821, -8.6891],
} satisfies Record<string, [number, number]>;

export const support = person(
  'support',
  'Apoio Reforço',
  'Admin, with disputes and reports',
  homes.arroios,
  [],
);

/** At least three of them play each sport, so any call-up can be sent applicants. */
export const people = {
  rui: person('rui', 'Rui Lopes', 'Organizer, call-ups in every state', homes.benfica, []),
  tiago: person('tiago', 'Tiago Matos', 'Athlete, with money to withdraw', homes.alvalade, [
    plays('soccer', 'advanced', 'goalkeeper'),
    plays('futsal', 'advanced', 'goalkeeper'),
    plays('padel', 'casual'),
  ]),
  beatriz: person('beatriz', 'Beatriz Nunes', 'New athlete, empty wallet', homes.arroios, [
    plays('soccer', 'intermediate', 'midfielder'),
    plays('futsal', 'intermediate', 'winger'),
    plays('volleyball', 'casual'),
    plays('other', 'casual'),
  ]),
  duarte: person('duarte', 'Duarte Pires', 'New athlete, empty wallet', homes.lumiar, [
    plays('soccer', 'casual', 'defender'),
    plays('futsal', 'casual'),
    plays('basketball', 'intermediate', 'point_guard'),
    plays('other', 'casual'),
  ]),
  ines: person('ines', 'Inês Faria', 'Athlete, no bank account yet', homes.campoDeOurique, [
    plays('soccer', 'advanced', 'midfielder', 'forward'),
    plays('futsal', 'advanced', 'pivot'),
    plays('padel', 'intermediate', 'left_side'),
    plays('paddle_tennis', 'casual'),
  ]),
  nuno: person('nuno', 'Nuno Reis', 'Athlete, in a dispute', homes.amadora, [
    plays('soccer', 'intermediate', 'defender'),
    plays('futsal', 'intermediate', 'fixo'),
    plays('basketball', 'casual', 'center'),
  ]),
  sofia: person('sofia', 'Sofia Brandão', 'Athlete, with only €8', homes.almada, [
    plays('volleyball', 'advanced', 'setter'),
    plays('tennis', 'intermediate', 'doubles'),
    plays('paddle_tennis', 'casual'),
  ]),
  ana: person('ana', 'Ana Melo', 'Organizer and athlete', homes.olivais, [
    plays('padel', 'advanced', 'right_side'),
    plays('tennis', 'intermediate'),
    plays('volleyball', 'intermediate', 'libero'),
  ]),
  marta: person('marta', 'Marta Seabra', 'Organizer in Porto', homes.cedofeita, [
    plays('basketball', 'intermediate', 'shooting_guard'),
    plays('tennis', 'casual'),
  ]),
  joao: person('joao', 'João Teixeira', 'Athlete in Porto', homes.paranhos, [
    plays('soccer', 'advanced', 'forward'),
    plays('futsal', 'advanced', 'winger'),
    plays('padel', 'casual'),
  ]),
  carolina: person('carolina', 'Carolina Sá', 'Athlete in Porto', homes.matosinhos, [
    plays('soccer', 'casual'),
    plays('basketball', 'advanced', 'point_guard'),
    plays('volleyball', 'advanced', 'outside_hitter'),
    plays('paddle_tennis', 'intermediate'),
  ]),
  edson: person('edson', 'Edson Tavares', 'Athlete in Porto', homes.gaia, [
    plays('soccer', 'intermediate', 'goalkeeper'),
    plays('futsal', 'intermediate', 'goalkeeper'),
    plays('other', 'advanced'),
  ]),
};

export type Name = keyof typeof people;
export const names = Object.keys(people) as Name[];
