import { toIsoDate } from '@/domain/dates';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createJournalStorage } from '@/storage/JournalStorage';

import { createSampleGames } from './createSampleGames';
import { insertSampleJournal } from './insertSampleJournal';
import { SamplePhotoImporter } from './SamplePhotoImporter';
import { getSampleVariant } from './sampleVariants';

/** Stores the sample named `sampleName`, unless the journal has games, teams or an account. */
export async function loadSampleJournal(
  services: PlatformServices,
  sampleName: string,
  metroOrigin: string,
): Promise<void> {
  const { gameCount, hasLongNames } = getSampleVariant(sampleName);
  const { repository, photoFiles } = createJournalStorage(services);
  await repository.loadJournal();
  const { games, teams, profile } = repository.getJournal();
  if (games.size > 0 || teams.size > 0 || profile.accountUserId !== null) {
    return;
  }

  const importer = new SamplePhotoImporter(services, photoFiles, metroOrigin);
  const sampleGames = await Promise.all(
    createSampleGames(gameCount, toIsoDate(services.clock.getTime())).map(async game => ({
      ...game,
      photos: await Promise.all(game.picturePaths.map(path => importer.importPicture(path))),
    })),
  );
  await repository.runTransaction(transaction =>
    insertSampleJournal(transaction, sampleGames, hasLongNames),
  );
}
