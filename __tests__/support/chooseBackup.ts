import { openSetting, pressButton } from './editorSteps';

/** Starts on any tab, opens Restore and picks a file that holds `content`. */
export async function chooseBackup(services, content) {
  services.documentPicker.enqueueContent('document', content);
  await openSetting('Restore');
  await pressButton('Choose a backup');
}
