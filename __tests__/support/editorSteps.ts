import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pickDate } from './systemDialogs';

/** Matches the name of a row or field, with or without its value. */
function matchLabel(label) {
  const escapedLabel = label.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedLabel}($|[:,] )`);
}

/** Does not await the handler's promise, which can depend on a dialog that the test answers next. */
async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

export async function chooseOption(name) {
  await pressElement(await screen.findByRole('radio', { name: matchLabel(name) }));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, String(text)));
}

/** Presses the back button of the native header, which has no element in the test renderer. */
export async function pressBack() {
  const stackScreens = screen.root.findAll(
    node => typeof node.type === 'string' && 'onHeaderBackButtonClicked' in node.props,
  );
  await act(async () => stackScreens.at(-1).props.onHeaderBackButtonClicked());
}

export async function openTab(name) {
  await pressElement(await screen.findByRole('tab', { name }));
}

export async function openSetting(title) {
  await openTab('Settings');
  await pressButton(matchLabel(title));
}

/** Opens the picker of the team, league or venue field named `fieldLabel`, and types `query`. */
export async function searchRecords(fieldLabel, query) {
  await pressButton(matchLabel(fieldLabel));
  await enterText(/^Search or add/, query);
}

/** Picks the record called `name`, or creates it if the picker lists none. */
export async function chooseRecord(fieldLabel, name) {
  await searchRecords(fieldLabel, name);
  const addButton = screen.queryByRole('button', { name: `Add “${name}”` });
  await (addButton ? pressElement(addButton) : chooseOption(name));
}

export async function waitForPhotoImport() {
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
}

export async function addPhotos(services, photoCount) {
  services.photoPicker.enqueueImages(photoCount);
  await pressButton('Choose photos');
  await waitForPhotoImport();
}

const FIELD_STEPS = {
  homeTeam: name => chooseRecord('Home team', name),
  awayTeam: name => chooseRecord('Away team', name),
  homeScore: score => enterText('Home score', score),
  awayScore: score => enterText('Away score', score),
  league: name => chooseRecord('League', name),
  venue: name => chooseRecord('Venue', name),
  notes: text => enterText('Notes', text),
  photoCount: (photoCount, services) => addPhotos(services, photoCount),
  async date(date) {
    await pressButton(matchLabel('Date'));
    await pickDate(date);
  },
  async collection(name) {
    await pressButton(matchLabel('Collection'));
    await chooseOption(name);
  },
};

/** `fields` has keys of `FIELD_STEPS`. Only `photoCount` needs `services`. */
export async function fillGameForm(fields, services?) {
  for (const [name, value] of Object.entries(fields)) {
    await FIELD_STEPS[name](value, services);
  }
}

/** Saves the open editor and waits for Recap. */
export async function saveGameForm() {
  await pressButton('Save game');
  await screen.findByRole('button', { name: 'Edit game' });
}

/** Starts on any tab and ends on the new game's Recap. */
export async function logGame(fields, services?) {
  await pressButton('Log a game');
  await fillGameForm(fields, services);
  await saveGameForm();
}
