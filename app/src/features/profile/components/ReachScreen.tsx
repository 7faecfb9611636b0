export function ReachScreen(): null {
  return null;
}
