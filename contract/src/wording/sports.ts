import type { Level, Sport, UsualPosition } from '../rules/sports';
import type { Language, Wording } from './language';

export const sportNames: Record<Sport, Wording> = {
  soccer: { en: 'Soccer', pt: 'Futebol' },
  futsal: { en: 'Futsal', pt: 'Futsal' },
  padel: { en: 'Padel', pt: 'Padel' },
  paddle_tennis: { en: 'Paddle tennis', pt: 'Paddle ténis' },
  tennis: { en: 'Tennis', pt: 'Ténis' },
  basketball: { en: 'Basketball', pt: 'Basquetebol' },
  volleyball: { en: 'Volleyball', pt: 'Voleibol' },
  other: { en: 'Other sport', pt: 'Outro desporto' },
};

export const levelNames: Record<Level, Wording> = {
  casual: { en: 'Casual', pt: 'Lazer' },
  intermediate: { en: 'Intermediate', pt: 'Intermédio' },
  advanced: { en: 'Advanced', pt: 'Avançado' },
};

const positionNames = new Map<string, Wording>(
  Object.entries({
    any: { en: 'Any position', pt: 'Qualquer posição' },
    goalkeeper: { en: 'Goalkeeper', pt: 'Guarda-redes' },
    defender: { en: 'Defender', pt: 'Defesa' },
    midfielder: { en: 'Midfielder', pt: 'Médio' },
    forward: { en: 'Forward', pt: 'Avançado' },
    fixo: { en: 'Defender', pt: 'Fixo' },
    winger: { en: 'Winger', pt: 'Ala' },
    pivot: { en: 'Pivot', pt: 'Pivô' },
    left_side: { en: 'Left side', pt: 'Lado esquerdo' },
    right_side: { en: 'Right side', pt: 'Lado direito' },
    singles: { en: 'Singles', pt: 'Singulares' },
    doubles: { en: 'Doubles', pt: 'Pares' },
    point_guard: { en: 'Point guard', pt: 'Base' },
    shooting_guard: { en: 'Shooting guard', pt: 'Base-extremo' },
    small_forward: { en: 'Small forward', pt: 'Extremo' },
    power_forward: { en: 'Power forward', pt: 'Extremo-poste' },
    center: { en: 'Center', pt: 'Poste' },
    setter: { en: 'Setter', pt: 'Distribuidor' },
    outside_hitter: { en: 'Outside hitter', pt: 'Zona 4' },
    middle_blocker: { en: 'Middle blocker', pt: 'Central' },
    opposite: { en: 'Opposite', pt: 'Oposto' },
    libero: { en: 'Libero', pt: 'Líbero' },
  } satisfies Record<UsualPosition, Wording>),
);

/** A usual position is translated; any other shows as it was typed. */
export function positionName(position: string, language: Language): string {
  return positionNames.get(position.toLowerCase())?.[language] ?? position;
}

/** `Futsal · Goalkeeper`. */
export function callUpTitle(
  { sport, position }: { sport: Sport; position: string },
  language: Language,
): string {
  return `${sportNames[sport][language]} · ${positionName(position, language)}`;
}
