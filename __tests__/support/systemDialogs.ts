import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

/** Waits for a dialog or the date picker, and returns queries that match only its contents. */
export async function findDialog() {
  return within(await screen.findByTestId('system-dialog'));
}

export async function pressDialogButton(name: string | RegExp) {
  const dialog = await findDialog();
  await userEvent.press(dialog.getByRole('button', { name }));
}

/** Confirms `date`, as `YYYY-MM-DD`, in the open date picker. */
export async function pickDate(date: string) {
  const dialog = await findDialog();
  fireEvent.changeText(dialog.getByLabelText('Selected date'), date);
  await pressDialogButton('OK');
}
