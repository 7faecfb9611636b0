import colors from './colors.json' with { type: 'json' };

/**
 * The product's colours, for the app, the mails and the server's pages. They are kept as JSON so
 * that Tailwind's and Expo's configs can read them too.
 */
export const palette = colors;
