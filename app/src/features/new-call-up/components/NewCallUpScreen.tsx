export function NewCallUpScreen(): null {
  return null;
}
