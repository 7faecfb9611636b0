/** The token and people's data travel to this address, so a release takes only https. */
export function secureApiAddress(address: string | undefined): string {
  if (!address || !/^https:\/\/[^\s/]+/i.test(address)) {
    throw new Error('EXPO_PUBLIC_API_URL must be an https address, like https://api.example.pt');
  }
  return address;
}
