export function FindAthletesScreen(): null {
  return null;
}
