import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  // The headless shell comes first: it opens a page with a third of the CPU time.
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to it.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  reducedMotion: 'reduce',
} as const;
