import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { defineStrings, phoneLanguage, showLanguage } from '.';

const useStrings = defineStrings('sample', {
  en: { spots_one: '{{count}} spot', spots_other: '{{count}} spots', by: { name: 'By {{name}}' } },
  pt: { spots_one: '{{count}} vaga', spots_other: '{{count}} vagas', by: { name: 'De {{name}}' } },
});

test('texts follow the language, and zero is plural as in Portugal', () => {
  const { result } = renderHook(useStrings);
  const counted = () => [0, 1, 2].map((count) => result.current('spots', { count }));
  expect(counted()).toEqual(['0 spots', '1 spot', '2 spots']);
  act(() => showLanguage('pt'));
  expect(counted()).toEqual(['0 vagas', '1 vaga', '2 vagas']);
  act(() => showLanguage('en'));
});

test.each(["D'Ávila & <b>", '{{name}}', '$t(spots_one)', '$& $1'])(
  'the name %s stays as typed',
  (name) => {
    expect(renderHook(useStrings).result.current('by.name', { name })).toBe(`By ${name}`);
  },
);

test.each([
  [['pt'], 'pt'],
  [['uk', 'pt', 'en'], 'pt'],
  [['fr'], 'en'],
])('a phone set to %j gets %s', (codes, language) => {
  expect(phoneLanguage(codes.map((languageCode) => ({ languageCode })))).toBe(language);
});
