import { loadTownIndex } from '@/assets/mapData';
import { getLocaleCountry } from '@/domain/map/countries';
import { searchTowns } from '@/domain/map/searchTowns';

function listLabels(query, locale = 'en') {
  return searchTowns(loadTownIndex(), query, getLocaleCountry(locale)).map(
    town => `${town.label}, ${town.description}`,
  );
}

it('returns the country and coordinates of a town', () => {
  expect(searchTowns(loadTownIndex(), 'Dortmund', null)[0]).toMatchObject({
    name: 'Dortmund',
    country: 'DE',
    latitude: expect.closeTo(51.5, 1),
    longitude: expect.closeTo(7.47, 1),
  });
});

it.each([
  ['  SAO  paulo ', 'São Paulo, Brazil'],
  ['lodz', 'Łódź, Poland'],
  ['Mädrid', 'Madrid, Spain'],
  ['stoke on trent', 'Stoke-on-Trent, England, United Kingdom'],
  ['saint louis', 'St. Louis, MO, United States'],
  ['st johns', "St. John's, NL, Canada"],
])('ignores case, accents and punctuation in %j', (query, expectedLabel) => {
  expect(listLabels(query)[0]).toBe(expectedLabel);
});

it.each([
  ['munchen', 'Munich, Germany'],
  ['Cologne', 'Köln, Germany'],
  ['vegas', 'Las Vegas, NV, United States'],
])('finds a town by the other name or later word %j', (query, expectedLabel) => {
  expect(listLabels(query)[0]).toBe(expectedLabel);
});

it.each([
  ['Portland, ME', 'Portland, ME, United States'],
  ['paris texas', 'Paris, TX, United States'],
  ['London Ont', 'London, ON, Canada'],
  ['Valencia, Spain', 'Valencia, Spain'],
  ['Newcastle, UK', 'Newcastle upon Tyne, England, United Kingdom'],
  ['Springfield, GA', 'Springfield, GA, United States'],
  ['Washington, D.C.', 'Washington, DC, United States'],
])('narrows %j by its region or country', (query, expectedLabel) => {
  expect(listLabels(query)[0]).toBe(expectedLabel);
});

it('ranks the larger of two towns with one name first', () => {
  expect(listLabels('portland').slice(0, 2)).toEqual([
    'Portland, OR, United States',
    'Portland, ME, United States',
  ]);
});

it('ranks a whole name above a larger town that starts with it', () => {
  expect(listLabels('ely')[0]).toBe('Ely, England, United Kingdom');
});

it('prefers towns in the country of the locale', () => {
  expect(listLabels('birmingham', 'en-US')[0]).toBe('Birmingham, AL, United States');
  expect(listLabels('birmingham', 'en-GB')[0]).toBe('Birmingham, England, United Kingdom');
});

it('tells towns with one name in one region apart by a larger town nearby', () => {
  expect(listLabels('Newport, England')).toContain(
    'Newport, England, Near Telford, United Kingdom',
  );
});

it.each(['', 'l', 'zzzzzz', '.*', '|', '東京'])('finds nothing for %j', query => {
  expect(listLabels(query)).toEqual([]);
});
