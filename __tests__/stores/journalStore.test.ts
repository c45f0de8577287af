import { createJournalStore } from '@/stores/journalStore';

import { createDevice } from '../support/backupSteps';

describe('batchUpdates', () => {
  it('publishes the writes of an operation once, even if it rejects', async () => {
    const device = await createDevice();
    const store = createJournalStore(device);
    const birthdays = [];
    store.subscribe(({ journal }) => birthdays.push(journal.profile.birthday));
    const saveBirthday = birthday =>
      device.storage.repository.runTransaction(transaction =>
        transaction.updateProfile({ birthday }),
      );

    const batch = store.getState().batchUpdates(async () => {
      await saveBirthday('1970-01-01');
      await saveBirthday('1980-01-01');
      throw new Error('Injected failure');
    });
    await expect(batch).rejects.toThrow('Injected failure');
    await saveBirthday('1990-01-01');

    expect(birthdays).toEqual(['1980-01-01', '1990-01-01']);
  });
});
