export function CallUpScreen(): null {
  return null;
}
