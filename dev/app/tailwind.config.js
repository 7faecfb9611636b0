module.exports = {
  ...require('@reforco/app/tailwind.config'),
  content: { relative: true, files: ['../../app/src/**/*.{ts,tsx}', './{browser,map}/**/*.tsx'] },
};
