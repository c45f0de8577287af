import { parseDateCell } from '@/csv/parseDateCell';

const MAX_YEAR = 2027;

it.each([
  '2019-08-09',
  '2019/8/9',
  '2019.08.09.',
  '2019年8月9日',
  '2019 Aug 9',
  '20190809',
  '20190809.0',
  '2019-08-09T23:45:00.000Z',
  '2019-08-09T00:15:00+02:00',
  '2019-08-09 19:45:00 UTC',
  '2019-08-09 19:45:00-05',
  '9 August 2019',
  '09-Aug-19',
  '9Aug2019',
  'Friday the 9th of August, 2019',
  '9 Aug 2019 3pm',
  '9 Aug 2019, 7.45 p.m.',
  'Fri Aug 9 2019',
  'Aug. 9th, 2019 at 7:05 PM ET',
  "AUGUST 9, '19",
  'Aug-09-19',
  'Fri Aug 09 19:45:00 BST 2019',
  '(Fri) 9\u00a0Aug\u00a02019',
  'Fr., 9. August 2019, 20.30 Uhr',
  'vendredi 9 août 2019 20h45',
  '9 de agosto de 2019',
  '２０１９／８／９',
  '9 Aug 2019 15.00',
  '43686',
  '43686.8125',
])('reads %s the same in either order', cell => {
  expect(parseDateCell(cell, MAX_YEAR)).toEqual({
    dayFirst: '2019-08-09',
    monthFirst: '2019-08-09',
    yearFirst: '2019-08-09',
  });
});

it.each([
  ['9/8/2019', '2019-08-09', '2019-09-08'],
  ['Fri 09.08.19 19:45', '2019-08-09', '2019-09-08'],
  ['mar, 13/8/2019', '2019-08-13', null],
  ['13-8-2019', '2019-08-13', null],
  ['8/13/2019 7:05:00 PM', null, '2019-08-13'],
  ['29/2/2020', '2020-02-29', null],
])('reads %s in each order that is valid', (cell, dayFirst, monthFirst) => {
  expect(parseDateCell(cell, MAX_YEAR)).toMatchObject({ dayFirst, monthFirst });
});

it.each([
  '',
  '2004',
  '2004?',
  '9 Aug 2019?',
  'before 9 Aug 2019',
  'Aug 2019',
  '9 Aug',
  '9/8',
  '2019-08',
  'Aug 9-11',
  '9-11 Aug 2019',
  '9 Aug 19:45',
  '29/2/2019',
  '2019-13-01',
  '0/0/2019',
  '9 jui 2019',
  '90819',
  '090819',
  '########',
])('finds no date in "%s"', cell => {
  expect(parseDateCell(cell, MAX_YEAR)).toEqual({
    dayFirst: null,
    monthFirst: null,
    yearFirst: null,
  });
});

it.each([
  ['27', '2027'],
  ['28', '1928'],
  ['00', '2000'],
  ['99', '1999'],
])('expands the two-digit year %s to %s', (shortYear, year) => {
  expect(parseDateCell(`1 May ${shortYear}`, MAX_YEAR).dayFirst).toBe(`${year}-05-01`);
});
