import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMessage.mockClear());

it('announces a field error once, when it appears', () => {
  render(<FieldError message={undefined} />);

  screen.rerender(<FieldError message="Choose the away team." />);
  screen.rerender(<FieldError message="Choose the away team." />);

  expect(announceMessage.mock.calls).toEqual([['Choose the away team.']]);
});

it('announces an error notice with its title', () => {
  render(<Notice tone="error" title="Couldn’t sign in" message="You’re offline." />);

  expect(announceMessage).toHaveBeenCalledWith('Couldn’t sign in. You’re offline.');
});

it('does not announce an informational notice', () => {
  render(<Notice message="Star a team." />);

  expect(announceMessage).not.toHaveBeenCalled();
});
