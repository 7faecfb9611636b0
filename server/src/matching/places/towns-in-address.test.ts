import { distanceKm, isInPortugal } from '@reforco/contract';
import { describe, expect, test } from 'vitest';
import portugal from './portugal.json' with { type: 'json' };
import { mayHavePostcode } from './postcodes';
import { townsInAddress } from './towns-in-address';

const towns = portugal.towns.map(([name, lat, lng, municipality, district]) => ({
  name,
  lat,
  lng,
  municipality,
  district,
}));
const seats = towns.filter(({ name, municipality }) => name === municipality);
const found = (address) =>
  townsInAddress(address).map(({ name, district }) => `${name}, ${district}`);

test('the list has a seat for each of the 308 municipalities, and a postcode area for every place', () => {
  const postcodes = Array.from({ length: 90 }, (_, step) => 1000 + step * 100);
  expect(seats).toHaveLength(308);
  expect(towns.filter((town) => !isInPortugal(town))).toEqual([]);
  expect(towns.filter((town) => !postcodes.some((code) => mayHavePostcode(town, code)))).toEqual(
    [],
  );
});

describe('every municipality is found in', () => {
  test.each([
    'Rua de Coimbra 12, NAME',
    'rua teofilo braga 3 NAME',
    'Av. 25 de Abril, n.º 4, 2.º Esq., NAME, DISTRICT, Portugal',
    'Largo da Igreja, Granja, NAME (DISTRICT)',
    'NAME, Rua do Porto 5',
    'Rua 1 de Maio NAME',
    'Pavilhão Municipal de NAME',
  ])('%s', (form) => {
    const missed = seats.filter((seat) => {
      const answers = townsInAddress(
        form.replace('NAME', seat.name).replace('DISTRICT', seat.district),
      );
      // Only the district tells the two Lagoas apart.
      const tried = seat.name === 'Lagoa' && !form.includes('DISTRICT') ? 2 : 1;
      return !answers.slice(0, tried).some((town) => distanceKm(town, seat) <= 15);
    });
    expect(missed).toEqual([]);
  });
});

test.each([
  ['Rua 19, 4500-256 Espinho', 'Espinho, Aveiro'],
  ['Rua da Igreja 3, Espinho, Braga', 'Espinho, Braga'],
  ['Rua Direita 1, 9560-045 Lagoa', 'Lagoa, Açores'],
  ['Rua Direita 1, 8400 - 483 LAGOA', 'Lagoa, Faro'],
  ['Calheta (São Jorge)', 'Calheta de São Jorge, Açores'],
  ['funchal madeira', 'Funchal, Madeira'],
  ['Av. da República 20, V.N. Gaia', 'Vila Nova de Gaia, Porto'],
  ['R. Nova 2 - S. João da Madeira', 'São João da Madeira, Aveiro'],
  ['Rua Nova 2, Sta. Maria da Feira', 'Santa Maria da Feira, Aveiro'],
  ['Rua Nova 2, 2825-001 Costa de Caparica', 'Costa da Caparica, Setúbal'],
  ['Rua Nova 2, Guimaraez', 'Guimarães, Braga'],
  ['Rua Nova 2, Vila Nova de Milfontes, Odemira', 'Vila Nova de Milfontes, Beja'],
  ['Rua Nova 2, Santa Cruz, 2560-001 Torres Vedras', 'Torres Vedras, Lisboa'],
])('%s is in %s', (address, town) => {
  expect(found(address)[0]).toBe(town);
});

test.each([
  'Rua de Coimbra',
  'Rua Teófilo Braga 3',
  'Rua 1 de Maio',
  'Estádio da Luz',
  'Rua da Escola, 2670-769 Lousa',
  'Calle Mayor 1, Madrid',
])('%s gets no answer rather than a wrong one', (address) => {
  expect(found(address)).toEqual([]);
});
