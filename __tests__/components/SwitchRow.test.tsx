import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from '@/components/SwitchRow';

function renderRow(props = {}) {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Add notes" value={false} onValueChange={onValueChange} {...props} />);
  return onValueChange;
}

it('labels the switch with the prop that the native view reads', () => {
  renderRow();

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Add notes');
});

it('toggles on a press of its title', () => {
  const onValueChange = renderRow();

  fireEvent.press(screen.getByText('Add notes'));

  expect(onValueChange.mock.calls).toEqual([[true]]);
});

it('ignores a press while disabled', () => {
  const onValueChange = renderRow({ isDisabled: true });

  fireEvent.press(screen.getByText('Add notes'));

  expect(onValueChange).not.toHaveBeenCalled();
});
