import { fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { StatsScreen } from '@/screens/stats/StatsScreen';

import { chooseOption, openTab, pressButton } from '../../support/editorSteps';
import {
  buildCollection,
  buildGame,
  buildLeague,
  buildTeam,
  buildVenue,
} from '../../support/recordFactories';
import { renderSeededApp } from '../../support/renderSeededApp';

async function renderStats(records) {
  await renderSeededApp(records);
  await openTab('Stats');
}

async function chooseScope(label, optionName) {
  await pressButton(new RegExp(`^${label}: `));
  await chooseOption(optionName);
}

function buildOpponentRecords(teamCount, teamFields = {}) {
  const team = Array.from({ length: teamCount }, (_, index) =>
    buildTeam(`Team ${index}`, teamFields),
  );
  return {
    team,
    game: team.map(({ id }) => buildGame({ awayTeamId: id, homeScore: 0, awayScore: 1 })),
  };
}

it('leads from an empty journal to the Game Editor', async () => {
  await renderStats({});

  await pressButton('Log a game you went to');

  expect(await screen.findByRole('button', { name: 'Save game' })).toBeOnTheScreen();
});

it('shows the record of a team that is not a favourite', async () => {
  await renderStats(buildOpponentRecords(2));

  await pressButton('Any team');
  await chooseOption('Gulls');

  expect(screen.getByLabelText('Gulls: 0 wins, 0 draws, 2 losses')).toBeOnTheScreen();
});

it('opens History for a team outside the top five', async () => {
  await renderStats(buildOpponentRecords(6));

  await pressButton('All 7 teams');
  await chooseOption('Team 5');

  expect(await screen.findByText('1 game found')).toBeOnTheScreen();
});

it('mounts at most 500 host views with 50 favourite teams', async () => {
  await renderStats(buildOpponentRecords(50, { isFavorite: true }));

  const hostViews = screen
    .UNSAFE_getByType(StatsScreen)
    .findAll(node => typeof node.type === 'string');

  expect(hostViews.length).toBeLessThanOrEqual(500);
});

describe('with one season of one collection', () => {
  const league = buildLeague('Coastal League');
  const venue = buildVenue('Harbour Park');
  const game = [
    {},
    {},
    { date: '2025-05-01' },
    { date: '2026-12-01' },
    { collectionId: 'default' },
    { createdBy: 'friend' },
  ].map(fields =>
    buildGame({ collectionId: 'family', leagueId: league.id, venueId: venue.id, ...fields }),
  );

  beforeEach(async () => {
    await renderStats({
      collection: [
        buildCollection({ id: 'family', name: 'Family' }),
        buildCollection({ id: 'empty', name: 'Road trips' }),
      ],
      league: [league],
      venue: [venue],
      game,
      profile: { birthday: '2016-06-15' },
    });
    await chooseScope('Season', '2026');
    await chooseScope('Collection', 'Family');
  });

  it('opens History on exactly the games that each row counts', async () => {
    for (const name of [
      'Games: 2',
      'Gulls, Professional, 2 games',
      'Coastal League, 2 games',
      'Harbour Park, 2 games',
    ]) {
      await pressButton(name);
      expect(await screen.findByText('2 games found')).toBeOnTheScreen();
      await openTab('Stats');
    }
  });

  it('passes the scope to the Venue Map', async () => {
    await pressButton('Venue map');

    expect(await screen.findByText('2026 season · Family')).toBeOnTheScreen();
  });

  it('keeps the lifetime pace in an empty scope', async () => {
    await chooseScope('Collection', 'Road trips');

    expect(screen.getByLabelText('Games per year: 0.4')).toBeOnTheScreen();
  });

  it('offers to clear an empty scope', async () => {
    await chooseScope('Collection', 'Road trips');

    await pressButton('Show all games');

    expect(screen.getByLabelText('Games: 4')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  function layOutChart(description) {
    const chart = screen.getByLabelText(description);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 254 } } });
    return chart;
  }

  function getAxisLabels(chart) {
    return chart.findAllByType(SvgText).map(text => String(text.props.children));
  }

  it('labels both axes for a single month', async () => {
    await renderStats({ game: [buildGame()] });

    expect(getAxisLabels(layOutChart('Games per month. May 2026: 1'))).toEqual(['0', '1', 'May']);
  });

  describe('over 30 years', () => {
    const overviewDescription =
      'Every month from Jan 1996 to May 2026. Busiest: January 1996, 2 games';

    beforeEach(() =>
      renderStats({
        game: ['1996-01-01', '1996-01-02', '2026-05-30'].map(date => buildGame({ date })),
      }),
    );

    it('starts on the latest twelve months and pages backwards', async () => {
      expect(
        screen.getByLabelText(/^Games per month\. June 2025: 0, .* May 2026: 1$/),
      ).toBeOnTheScreen();

      await pressButton('Earlier months');

      expect(screen.getByText('Jun 2024 to May 2025')).toBeOnTheScreen();
    });

    it('labels only as many years as fit', () => {
      expect(getAxisLabels(layOutChart(overviewDescription)).join(' ')).toBe(
        '0 1 2 1996 2001 2006 2011 2016 2021 2026',
      );
    });

    it('moves to the months that are tapped in the overview', () => {
      fireEvent(layOutChart(overviewDescription), 'responderRelease', {
        nativeEvent: { locationX: 16 },
      });

      expect(screen.getByText('Jan 1996 to Dec 1996')).toBeOnTheScreen();
    });
  });
});
