import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { DISK_FULL_MESSAGE } from '@/domain/errors';
import { ServicesContext } from '@/hooks/useServices';

import { createTestServices } from '../support/createTestServices';

function renderPrompt(text, onSubmit = jest.fn()) {
  const onClose = jest.fn();
  render(
    <ServicesContext value={createTestServices()}>
      <TextPromptSheet
        title="Rename"
        label="Name"
        submitLabel="Save"
        validate={name => (name === '' ? 'Enter a name.' : null)}
        onSubmit={onSubmit}
        onClose={onClose}
      />
    </ServicesContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  return { onSubmit, onClose };
}

async function pressSave() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

it('submits the trimmed text and closes', async () => {
  const { onSubmit, onClose } = renderPrompt(' Away days ');

  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith('Away days');
  expect(onClose).toHaveBeenCalled();
});

it('shows a validation message and submits nothing', async () => {
  const { onSubmit } = renderPrompt('  ');

  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps the text and names the cause when the submission fails', async () => {
  const { onClose } = renderPrompt('Away days', () => Promise.reject(new Error('ENOSPC')));

  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent(DISK_FULL_MESSAGE);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Away days');
  expect(onClose).not.toHaveBeenCalled();
});

it('ignores the return key while a submission is pending', async () => {
  const { onSubmit } = renderPrompt(
    'Away days',
    jest.fn(() => new Promise(() => {})),
  );

  await pressSave();
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
