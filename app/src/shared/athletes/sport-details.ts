import {
  anyPosition,
  type Language,
  levelNames,
  positionName,
  type SportProfile,
} from '@reforco/contract';

/** `Advanced · Goalkeeper, Defender`. */
export function sportDetails({ level, positions }: SportProfile, language: Language): string {
  const played = positions.length > 0 ? positions : [anyPosition];
  const names = played.map((position) => positionName(position, language));
  return `${levelNames[level][language]} · ${names.join(', ')}`;
}
