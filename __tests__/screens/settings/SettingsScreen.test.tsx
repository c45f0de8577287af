import { screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';

import { createTestServices } from '../../support/createTestServices';
import { openSetting, openTab, pressButton } from '../../support/editorSteps';
import { readJournal } from '../../support/journalSteps';
import { renderApp } from '../../support/renderApp';
import { renderSeededApp } from '../../support/renderSeededApp';
import { findDialog, pickDate } from '../../support/systemDialogs';

function UnboundedDatePicker({ onConfirm }) {
  return <Button label="Tomorrow" onPress={() => onConfirm('2026-06-16')} />;
}

it('stores a birthday before 1970', async () => {
  const { services } = await renderApp();

  await openSetting('Birthday');
  await pickDate('1955-03-01');

  expect(await screen.findByLabelText('Birthday, 1 Mar 1955')).toBeOnTheScreen();
  expect((await readJournal(services)).profile.birthday).toBe('1955-03-01');
});

it('rejects a future birthday, even from a picker that ignores maximumDate', async () => {
  const services = createTestServices({ DatePicker: UnboundedDatePicker });
  await renderApp({ services });

  await openSetting('Birthday');
  await pressButton('Tomorrow');

  expect((await findDialog()).getByText('A birthday can’t be in the future.')).toBeOnTheScreen();
  expect((await readJournal(services)).profile.birthday).toBeNull();
});

it('clears the birthday', async () => {
  const { services } = await renderSeededApp({ profile: { birthday: '1990-01-01' } });

  await openSetting('Clear birthday');

  expect((await readJournal(services)).profile.birthday).toBeNull();
});

it('shows when the last backup was made', async () => {
  await renderSeededApp({ profile: { lastBackupAt: new Date('2026-06-01T18:05').toISOString() } });

  await openTab('Settings');

  expect(screen.getByText('Last backup: 1 Jun 2026, 18:05')).toBeOnTheScreen();
});

it('credits the map data in Settings and in About', async () => {
  await renderApp();

  await openTab('Settings');
  expect(screen.getByText(/Natural Earth.*GeoNames/)).toBeOnTheScreen();

  await openSetting('About');
  expect(screen.getByText(/geonames\.org.*CC BY 4\.0/)).toBeOnTheScreen();
});
