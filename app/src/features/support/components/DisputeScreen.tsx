export function DisputeScreen(): null {
  return null;
}
