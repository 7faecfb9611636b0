export function BlockScreen(): null {
  return null;
}
