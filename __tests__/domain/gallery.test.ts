import { listGallerySections, toGalleryRows } from '@/domain/gallery';

import {
  buildCollection,
  buildGame,
  buildLeague,
  buildPhoto,
  buildTestJournal,
} from '../support/recordFactories';

const LEAGUE = buildLeague('Winter League', { seasonStartMonth: 8 });
const DELETED_AT = '2026-06-02T12:00:00.000Z';
const JOURNAL = buildTestJournal({
  collection: [buildCollection({ id: 'trips' })],
  league: [LEAGUE],
  game: [
    buildGame({ id: 'march', date: '2026-03-01', leagueId: LEAGUE.id }),
    buildGame({ id: 'friendly', date: '2026-02-01', collectionId: 'trips' }),
    buildGame({ id: 'december', date: '2025-12-31', leagueId: LEAGUE.id }),
    buildGame({ id: 'deleted', date: '2020-01-01', deletedAt: DELETED_AT }),
  ],
  photo: [
    buildPhoto('march', { id: 'later', createdAt: '2026-06-03T12:00:00.000Z' }),
    buildPhoto('march', { id: 'march', isFavorite: true }),
    buildPhoto('march', { id: 'ticket', isTicket: true, isFavorite: true }),
    buildPhoto('march', { id: 'removed', deletedAt: DELETED_AT }),
    buildPhoto('friendly', { id: 'friendly' }),
    buildPhoto('december', { id: 'december' }),
    buildPhoto('deleted', { deletedAt: DELETED_AT, isDeletedWithGame: true }),
  ],
});

function listPhotoIds(filter) {
  return listGallerySections(JOURNAL, filter).map(({ season, photos }) => [
    season,
    photos.map(photo => photo.id),
  ]);
}

it('groups photos by season across New Year, without tickets or deleted photos', () => {
  expect(listPhotoIds({ isFavoriteOnly: false })).toEqual([
    ['2026', ['friendly']],
    ['2025–26', ['march', 'later', 'december']],
  ]);
});

it('leaves out a season that has no favourite', () => {
  expect(listPhotoIds({ isFavoriteOnly: true })).toEqual([['2025–26', ['march']]]);
});

it('filters by collection', () => {
  expect(listPhotoIds({ collectionId: 'trips', isFavoriteOnly: false })).toEqual([
    ['2026', ['friendly']],
  ]);
});

it('starts each season on a new row, under its heading', () => {
  const rows = toGalleryRows(listGallerySections(JOURNAL, { isFavoriteOnly: false }), 2);

  expect(rows.map(row => (row.kind === 'heading' ? row.season : row.photos.length))).toEqual([
    '2026',
    1,
    '2025–26',
    2,
    1,
  ]);
});
