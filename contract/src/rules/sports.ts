export const sports = [
  'soccer',
  'futsal',
  'padel',
  'paddle_tennis',
  'tennis',
  'basketball',
  'volleyball',
  'other',
] as const;
export type Sport = (typeof sports)[number];

export const levels = ['casual', 'intermediate', 'advanced'] as const;
export type Level = (typeof levels)[number];

export const anyPosition = 'any';

/** What the app offers. A position is free text, so others are valid too. */
export const usualPositions = {
  soccer: ['goalkeeper', 'defender', 'midfielder', 'forward'],
  futsal: ['goalkeeper', 'fixo', 'winger', 'pivot'],
  padel: ['left_side', 'right_side'],
  paddle_tennis: ['left_side', 'right_side'],
  tennis: ['singles', 'doubles'],
  basketball: ['point_guard', 'shooting_guard', 'small_forward', 'power_forward', 'center'],
  volleyball: ['setter', 'outside_hitter', 'middle_blocker', 'opposite', 'libero'],
  other: [],
} as const satisfies Record<Sport, readonly string[]>;

export type UsualPosition = (typeof usualPositions)[Sport][number] | typeof anyPosition;
