/** What a server must be given besides its database, mail server and provider. */
export function releaseSettings(publicUrl: string) {
  return {
    HOST: '127.0.0.1',
    PUBLIC_URL: publicUrl,
    SECRET_KEY: 'a key for tests, which guards nothing',
    CONTACT_EMAIL: 'apoio@example.pt',
    TERMS_URL: 'https://example.pt/termos',
    PRIVACY_URL: 'https://example.pt/privacidade',
  };
}
