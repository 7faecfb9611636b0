/** `+351912345678` as `912 345 678`, with spaces that keep it on one line. */
export function spacedNumber(phone: string): string {
  return phone.slice(-9).replace(/\d{3}(?=\d)/g, '$&\u00a0');
}
