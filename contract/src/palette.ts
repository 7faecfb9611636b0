/** The product's colours: the app's theme, the mails and the server's pages all draw from these. */
export const palette = {
  page: '#0F0F13',
  card: '#1C1C22',
  raised: '#2A2A35',
  black: '#000000',
  white: '#FFFFFF',
  grey: '#A1A1AA',
  quiet: '#94949E',
  outline: '#74747F',
  dim: '#52525B',
  lime: '#C4F135',
  cyan: '#00B4D8',
  blue: '#18A2FB',
  green: '#32D74B',
  yellow: '#FFD60A',
  red: '#FF4534',
  coral: '#FF7A6E',
} as const;
