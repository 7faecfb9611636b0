import { describe, expect, test } from 'vitest';
import {
  allowedStartSchema,
  emailSchema,
  line,
  mobileSchema,
  newCallUpSchema,
  paragraph,
  problemText,
  signInCodeSchema,
  typedAmountSchema,
  wallTimeSchema,
} from '..';

const refusalOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('amounts', () => {
  test.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['12,5', 1250],
    ['€ 15', 1500],
    ['19,99', 1999],
    [' 15€ ', 1500],
    ['33,00\u00A0€', 3300],
    ['15 euros', 1500],
    ['12€50', 1250],
    ['15,', 1500],
    [',5', 50],
    ['1.000,50', 100_050],
    ['1,000.50', 100_050],
    ['1 000', 100_000],
    ['１５', 1500],
  ])('%j is %i cents', (typed, cents) => {
    expect(typedAmountSchema.parse(typed)).toBe(cents);
  });

  test.each(['1.000', '1,000', '12,500 €'])(
    '%j is ambiguous, and the message says how to write it',
    (typed) => {
      expect(refusalOf(typedAmountSchema, typed)).toMatch(/two ways\. Write 1000/);
    },
  );

  test.each(['', '€', ',', '-5', '1e3', '12,5,0', '1 5', '$15', '12,3456', '9'.repeat(30)])(
    '%j is not an amount',
    (typed) => {
      expect(refusalOf(typedAmountSchema, typed)).toBe('Enter an amount in euros, like 12.50');
    },
  );
});

describe('phones', () => {
  test.each([
    '+351 912 345 678',
    '00351912345678',
    '912345678',
    '351912345678',
    '(+351) 912-345-678',
    '\u202A+351 912\u00A0345\u2011678\u202C',
  ])('%j is one and the same number', (typed) => {
    expect(mobileSchema.parse(typed)).toBe('+351912345678');
  });

  test.each([
    ['212345678', 'A mobile number starts with 9'],
    ['91234567', 'A mobile number has 9 digits'],
    ['+34 612 345 678', 'MB Way needs a Portuguese number (+351)'],
  ])('%j is refused: %s', (typed, reason) => {
    expect(refusalOf(mobileSchema, typed)).toBe(reason);
  });
});

describe('e-mail addresses', () => {
  test.each([
    ' Rui.Lopes@Example.PT ',
    'mailto:rui.lopes@example.pt',
    'Rui <rui.lopes@example.pt>',
    '\u200Brui.lopes@example.pt\n',
  ])('%j is the plain address', (typed) => {
    expect(emailSchema.parse(typed)).toBe('rui.lopes@example.pt');
  });

  test.each([
    'rui',
    'rui lopes@example.pt',
    'a@example.pt, b@example.pt',
    'a@example.pt\r\nBcc: b@example.pt',
  ])('%j is refused', (typed) => {
    expect(refusalOf(emailSchema, typed)).toMatch(/^Enter an e-mail address/);
  });
});

test('a code keeps its leading zeros and loses its spaces', () => {
  expect([' 004 217 ', '004-217'].map((typed) => signInCodeSchema.parse(typed))).toEqual([
    '004217',
    '004217',
  ]);
  expect(refusalOf(signInCodeSchema, '4217')).toBe('The code has 6 digits');
});

describe('text', () => {
  const name = line({ min: 2, max: 3 });

  test.each(['😀', '⚽️', '🇵🇹', '👍🏽', '👨‍👩‍👧‍👦', 'e\u0301'])(
    '%s counts as one character',
    (character) => {
      expect(refusalOf(name, character)).toBe('Use at least 2 characters');
      expect(refusalOf(name, character.repeat(3))).toBeUndefined();
      expect(refusalOf(name, character.repeat(4))).toBe('Use at most 3 characters');
    },
  );

  test('a letter under a pile of accents is too long', () => {
    expect(refusalOf(name, `ab${'\u0301'.repeat(500)}`)).toBe('Use at most 3 characters');
  });

  test('what cannot be seen or stored is dropped, and line breaks stay only in a paragraph', () => {
    const pasted = ' Ine\u0302s\0 \u202E\uD83D\r\n  Faria ';
    expect(line({ min: 1, max: 40 }).parse(pasted)).toBe('Inês Faria');
    expect(paragraph({ min: 1, max: 40 }).parse(pasted)).toBe('Inês \n  Faria');
  });
});

describe('start times', () => {
  test('are read on the clocks of the venue', () => {
    expect(
      wallTimeSchema.parse({ date: '2027-01-09', time: '21:00', timeZone: 'Atlantic/Azores' }),
    ).toEqual(new Date('2027-01-09T22:00Z'));
  });

  test('00:30 on 28 March 2027 exists in Lisbon but not in Ponta Delgada', () => {
    const night = { date: '2027-03-28', time: '00:30' };
    expect(wallTimeSchema.parse({ ...night, timeZone: 'Europe/Lisbon' })).toEqual(
      new Date('2027-03-28T00:30Z'),
    );
    expect(refusalOf(wallTimeSchema, { ...night, timeZone: 'Atlantic/Azores' })).toMatch(
      /does not exist there/,
    );
  });

  test('a time that the clocks repeat needs a choice', () => {
    const night = { date: '2027-10-31', time: '01:30', timeZone: 'Europe/Lisbon' };
    expect(refusalOf(wallTimeSchema, night)).toMatch(/happens twice/);
    expect(wallTimeSchema.parse({ ...night, occurrence: 'first' })).toEqual(
      new Date('2027-10-31T00:30Z'),
    );
    expect(wallTimeSchema.parse({ ...night, occurrence: 'second' })).toEqual(
      new Date('2027-10-31T01:30Z'),
    );
  });

  test.each([
    ['2027-01-01T12:59:59Z', false],
    ['2027-01-01T13:00:00Z', true],
    ['2027-01-31T12:00:00Z', true],
    ['2027-01-31T12:00:01Z', false],
  ])('at noon on 1 January, %s is allowed: %s', (start, allowed) => {
    expect(
      allowedStartSchema(new Date('2027-01-01T12:00Z')).safeParse(new Date(start)).success,
    ).toBe(allowed);
  });

  test('an instant with no offset is refused rather than guessed', () => {
    expect(refusalOf(newCallUpSchema.shape.startsAt, '2027-03-01T21:00:00')).toMatch(
      /with their offset/,
    );
    expect(newCallUpSchema.shape.startsAt.parse('2027-03-01T21:00-01:00')).toEqual(
      new Date('2027-03-01T22:00Z'),
    );
  });
});

test("a problem reads in Portuguese too, and Zod's own wording never reaches a user", () => {
  expect(problemText(refusalOf(mobileSchema, '212345678'), 'pt')).toBe(
    'Um número de telemóvel começa por 9',
  );
  expect(problemText('Invalid input: expected string', 'en')).toBe(
    'This value is missing or not valid',
  );
});
