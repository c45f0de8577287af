import { fireEvent, render, screen } from '@testing-library/react-native';

import { FilterChip } from '@/components/FilterChip';

function openFilter(value) {
  const onChange = jest.fn();
  render(
    <FilterChip
      label="Team"
      allLabel="All teams"
      selectedLabel={value && 'Gulls'}
      listOptions={() => [{ value: 'gulls', label: 'Gulls' }]}
      value={value}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Team: / }));
  return onChange;
}

it('reports the choice and closes its sheet', () => {
  const onChange = openFilter(undefined);

  fireEvent.press(screen.getByRole('radio', { name: 'Gulls', checked: false }));

  expect(onChange).toHaveBeenCalledWith('gulls');
  expect(screen.queryByRole('radio')).toBeNull();
});

it('clears the filter with its first choice', () => {
  const onChange = openFilter('gulls');

  fireEvent.press(screen.getByRole('radio', { name: 'All teams' }));

  expect(onChange).toHaveBeenCalledWith(undefined);
});

it('closes without a change on the Android back button', () => {
  const onChange = openFilter('gulls');

  fireEvent(screen.getByRole('heading', { name: 'Team' }), 'requestClose');

  expect(screen.queryByRole('radio')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
