import dayjs from 'dayjs';

import { addDays, toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/records';

import { Random } from './Random';
import {
  CAMPUS_CONFERENCE,
  COASTAL_LEAGUE,
  NORTHERN_ICE_LEAGUE,
  LOWLANDS_BASEBALL,
  SAMPLE_LEAGUES,
  type SampleLeague,
  type SampleTeam,
} from './sampleLeagues';
import {
  getScenePicturePath,
  LIGHTINGS,
  TICKET_PICTURE_PATH,
  VIEWPOINTS,
  type Lighting,
} from './scenes';

type Scores = [home: number, away: number];

export interface SampleGame {
  league: SampleLeague;
  date: IsoDate;
  /** The home team, then the away team. */
  teams: SampleTeam[];
  scores?: Scores;
  shootoutScores?: Scores;
  seatLabel?: string;
  notes?: string;
  picturePaths: string[];
}

/** Older games have no photos, which keeps the large sample quick to load. */
const MAX_GAMES_WITH_PHOTOS = 150;
const MIN_JOURNAL_DAYS = 1100;
const MIN_INTERVAL_DAYS = 7;

function getPicturePaths({ sport }: SampleLeague, lighting: Lighting): string[] {
  return VIEWPOINTS.map(viewpoint => getScenePicturePath({ sport, lighting, viewpoint }));
}

function createHomeGame(league: SampleLeague, date: IsoDate, lighting: Lighting): SampleGame {
  return {
    league,
    date,
    teams: league.teams.slice(0, 2),
    picturePaths: getPicturePaths(league, lighting),
  };
}

/** Returns an upcoming game, a ticket photo, a shoot-out, an anniversary and a doubleheader. */
function createSpecialGames(today: IsoDate): SampleGame[] {
  const doubleheaderDate = `${dayjs(today).year() - 1}-07-18`;
  return [
    {
      league: COASTAL_LEAGUE,
      date: addDays(today, 9),
      teams: [COASTAL_LEAGUE.teams[2], COASTAL_LEAGUE.teams[0]],
      seatLabel: 'Away end, row F',
      picturePaths: [],
    },
    {
      ...createHomeGame(COASTAL_LEAGUE, addDays(today, -3), 'dusk'),
      scores: [3, 2],
      seatLabel: 'East Stand, row M, seat 114',
      notes: 'A winner in the 94th minute. Dad hugged a stranger.',
      picturePaths: [...getPicturePaths(COASTAL_LEAGUE, 'dusk'), TICKET_PICTURE_PATH],
    },
    {
      ...createHomeGame(NORTHERN_ICE_LEAGUE, addDays(today, -12), 'dusk'),
      picturePaths: getPicturePaths(NORTHERN_ICE_LEAGUE, 'dusk').slice(0, 1),
      scores: [3, 3],
      shootoutScores: [2, 1],
      notes: 'Watched the shoot-out through my fingers.',
    },
    {
      ...createHomeGame(
        CAMPUS_CONFERENCE,
        toIsoDate(dayjs(today).subtract(2, 'year').toDate()),
        'dusk',
      ),
      scores: [78, 76],
      notes: 'A three at the buzzer, and everyone ran on to the court.',
    },
    {
      ...createHomeGame(LOWLANDS_BASEBALL, doubleheaderDate, 'day'),
      scores: [2, 5],
      seatLabel: 'Bleachers',
      notes: 'First of two. Sunburnt by the fifth inning.',
    },
    {
      ...createHomeGame(LOWLANDS_BASEBALL, doubleheaderDate, 'dusk'),
      scores: [7, 6],
      seatLabel: 'Bleachers',
      notes: 'A walk-off as the sun went down. Eighteen innings, four hot dogs.',
    },
  ];
}

/** Returns the followed team's score, then its opponent's. Only football has draws. */
function createScores(
  { sport, scoreRange: [minimum, maximum] }: SampleLeague,
  random: Random,
): Scores {
  const values = [0, 1].map(() => Math.round(random.getNumber(minimum, maximum)));
  const lowScore = Math.min(...values);
  const highScore = Math.max(...values, sport === 'football' ? lowScore : lowScore + 1);
  return random.getNumber() < 0.68 ? [highScore, lowScore] : [lowScore, highScore];
}

function createRandomGame(date: IsoDate, index: number, random: Random): SampleGame {
  const month = dayjs(date).month() + 1;
  const league = random.pickItem(
    [COASTAL_LEAGUE, COASTAL_LEAGUE, COASTAL_LEAGUE, ...SAMPLE_LEAGUES].filter(
      ({ offSeasonMonths }) => !offSeasonMonths.includes(month),
    ),
  );
  const [followedTeam, ...opponents] = league.teams;
  const opponent = opponents[index % opponents.length];
  const [followedScore, opponentScore] = createScores(league, random);
  const isHomeGame = random.getNumber() < 0.45;
  const hasPhotos = index < MAX_GAMES_WITH_PHOTOS && index % 6 !== 3;
  const photoCount = index % 4 === 2 ? 2 : 1;
  const pictureIndex = random.pickItem([0, 1, 2]);
  const picturePaths = getPicturePaths(league, LIGHTINGS[(index + 1) % LIGHTINGS.length]);
  return {
    league,
    date,
    teams: isHomeGame ? [followedTeam, opponent] : [opponent, followedTeam],
    scores: isHomeGame ? [followedScore, opponentScore] : [opponentScore, followedScore],
    seatLabel: random.pickItem(['', 'Block 12, row C', 'Upper tier, seat 41']),
    notes: index % 5 === 4 ? '' : league.notes[index % league.notes.length],
    picturePaths: hasPhotos ? picturePaths.slice(pictureIndex, pictureIndex + photoCount) : [],
  };
}

/** Returns `gameCount` games whose dates are relative to `today`. */
export function createSampleGames(gameCount: number, today: IsoDate): SampleGame[] {
  const random = new Random('games');
  const specialGames = createSpecialGames(today);
  const intervalDays = Math.max(MIN_INTERVAL_DAYS, MIN_JOURNAL_DAYS / gameCount);
  const randomGames = Array.from({ length: gameCount - specialGames.length }, (_, index) => {
    const ageInDays = 14 + Math.round((index + random.getNumber(0, 1.5)) * intervalDays);
    return createRandomGame(addDays(today, -ageInDays), index, random);
  });
  return [...specialGames, ...randomGames];
}
