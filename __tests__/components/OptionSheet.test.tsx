import { fireEvent, render, screen } from '@testing-library/react-native';

import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';

// FlashList updates its state in an animation frame, which would otherwise fire outside act().
jest.useFakeTimers();

const OPTIONS = [
  { value: 1, label: 'Bayern München' },
  { value: 2, label: 'Gulls' },
];

function renderAndSearch(query, props = {}) {
  render(
    <OptionSheet
      title="Team"
      searchLabel="Search teams"
      options={OPTIONS}
      onSelect={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />,
  );
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search teams' }), query);
}

it('searches without regard to case or accents', () => {
  renderAndSearch('MUNCHEN ');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Bayern München');
});

it('finds a season typed with a hyphen', () => {
  renderAndSearch('2025-26', { options: [{ value: 1, label: '2025–26' }] });

  expect(screen.getByRole('radio')).toHaveAccessibleName('2025–26');
});

it('says when nothing matches', () => {
  renderAndSearch('Owls');

  expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
});

it('passes the trimmed query to the create row', () => {
  renderAndSearch('  Night  Owls ', {
    renderCreateRow: query => <ListRow title={`Add “${query}”`} />,
  });

  expect(screen.getByText('Add “Night Owls”')).toBeOnTheScreen();
});
