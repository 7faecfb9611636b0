export function MyDataScreen(): null {
  return null;
}
