export function SystemDatePicker(): null {
  return null;
}
