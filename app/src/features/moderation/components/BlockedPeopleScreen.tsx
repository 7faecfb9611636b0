export function BlockedPeopleScreen(): null {
  return null;
}
