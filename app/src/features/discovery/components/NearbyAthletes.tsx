export function NearbyAthletes(): null {
  return null;
}
