import { buildSeasonReview } from '@/domain/stats/buildSeasonReview';

import {
  buildCollection,
  buildGame,
  buildLeague,
  buildPhoto,
  buildTeam,
  buildTestJournal,
  buildVenue,
  GULLS,
  OWLS,
} from '../../support/recordFactories';

const FAVORITE_GULLS = { ...GULLS, isFavorite: true };

function getReview(records, scope = {}) {
  return buildSeasonReview(buildTestJournal(records), { season: '2026', ...scope }, '2026-06-15');
}

it('returns null for a season with no attended game', () => {
  expect(getReview({ game: [buildGame({ date: '2026-07-01' })] })).toBeNull();
});

it('covers a season from its start month across New Year', () => {
  const league = buildLeague('Winter League', { seasonStartMonth: 8 });
  const game = ['2023-07-31', '2023-08-01', '2024-02-29', '2024-07-31', '2024-08-01'].map(date =>
    buildGame({ date, leagueId: league.id }),
  );

  expect(getReview({ league: [league], game }, { season: '2023–24' })).toMatchObject({
    gameCount: 3,
    latestGame: { date: '2024-07-31' },
  });
});

it('gives the record of the team seen most if no favourite played', () => {
  const foxes = buildTeam('Foxes');
  const review = getReview({
    team: [foxes, buildTeam('Wolves', { isFavorite: true })],
    game: [buildGame({ homeScore: 0, awayScore: 1 }), buildGame({ homeTeamId: foxes.id })],
  });

  expect(review?.teamRecords).toEqual([
    { team: OWLS, record: { winCount: 1, lossCount: 0, drawCount: 0, unscoredCount: 1 } },
  ]);
});

describe('the biggest win', () => {
  const earlierWin = buildGame({ homeScore: 3, awayScore: 0, date: '2026-01-01' });
  const laterWin = buildGame({ homeScore: 4, awayScore: 1, date: '2026-02-01' });
  const loss = buildGame({ homeScore: 0, awayScore: 7 });
  const game = [earlierWin, laterWin, loss, buildGame({ homeScore: 9, awayScore: 8 })];

  it('is a favourite’s latest win by the widest margin', () => {
    expect(getReview({ team: [FAVORITE_GULLS], game })?.biggestWin).toEqual(laterWin);
  });

  it('is that of any team if there is no favourite', () => {
    expect(getReview({ game })?.biggestWin).toEqual(loss);
  });

  it('is null if the favourite never won', () => {
    const winlessGames = [
      loss,
      buildGame({ homeScore: 1, awayScore: 1 }),
      buildGame({ homeScore: 5 }),
    ];

    expect(getReview({ team: [FAVORITE_GULLS], game: winlessGames })?.biggestWin).toBeNull();
  });
});

describe('new venues', () => {
  const venue = buildVenue('Harbour Park');

  it.each([
    ['in the same season', {}, [venue]],
    ['that the user did not attend', { date: '2020-01-01', createdBy: 'friend' }, [venue]],
    ['in an earlier season', { date: '2020-01-01' }, []],
    ['in another collection', { collectionId: 'family' }, []],
  ])('are right after an earlier game at the venue %s', (_, fields, expectedVenues) => {
    const records = {
      collection: [buildCollection({ id: 'family' })],
      venue: [venue],
      game: [
        buildGame({ venueId: venue.id }),
        buildGame({ venueId: venue.id, date: '2026-01-01', ...fields }),
      ],
    };

    expect(getReview(records, { collectionId: 'default' })?.newVenues).toEqual(expectedVenues);
  });
});

describe('photos', () => {
  const game = [buildGame({ id: 'later' }), buildGame({ id: 'earlier', date: '2026-01-01' })];

  function getPhotoIds(photo) {
    return getReview({ game, photo })?.photos.map(({ id }) => id);
  }

  it('are three favourites, with one from each game first', () => {
    const photo = [
      buildPhoto('later', { id: 'a' }),
      ...['b', 'c', 'd'].map(id => buildPhoto('later', { id, isFavorite: true })),
      buildPhoto('earlier', { id: 'e', isFavorite: true }),
    ];

    expect(getPhotoIds(photo)).toEqual(['b', 'e', 'c']);
  });

  it('are other photos if the season has no favourite', () => {
    expect(getPhotoIds([buildPhoto('earlier', { id: 'a' })])).toEqual(['a']);
  });

  it('never include a ticket or a removed photo', () => {
    const photo = [
      buildPhoto('later', { isFavorite: true, isTicket: true }),
      buildPhoto('later', { isFavorite: true, deletedAt: '2026-06-02T12:00:00.000Z' }),
    ];

    expect(getPhotoIds(photo)).toEqual([]);
  });
});
