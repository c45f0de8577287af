import { importGames, type ImportSummary } from '@/csv/importGames';
import { parseGamesCsvInSteps, type CsvOptions, type ParsedCsv } from '@/csv/parseGamesCsv';
import { planImport, type ImportChoices, type ImportPlan } from '@/csv/planImport';
import { readCsvFile } from '@/csv/readCsvFile';
import { serializeGamesCsv } from '@/csv/serializeGamesCsv';
import { toIsoDate } from '@/domain/dates';
import { LongTask } from '@/domain/LongTask';
import { exportFile, type ExportDestination } from '@/storage/exportFile';

import type { StoreContext } from './StoreContext';

export interface CsvFile {
  fileName: string;
  text: string;
}

export interface CsvActions {
  /** Resolves to null if the user picks no file. */
  pickFile: (task?: LongTask) => Promise<CsvFile | null>;
  parseFile: (file: CsvFile, options: CsvOptions, task?: LongTask) => Promise<ParsedCsv>;
  planImport: (
    parsedCsv: ParsedCsv,
    choices: ImportChoices,
    task?: LongTask,
  ) => Promise<ImportPlan>;
  importGames: (
    parsedCsv: ParsedCsv,
    choices: ImportChoices,
    task?: LongTask,
  ) => Promise<ImportSummary>;
  /** Resolves to the number of games, or to null if the user closes the file picker or share sheet. */
  exportGames: (destination: ExportDestination, task?: LongTask) => Promise<number | null>;
}

export function createCsvActions({ services, storage }: StoreContext): CsvActions {
  const { clock, documentPicker, fileSystem } = services;
  const { repository } = storage;
  return {
    async pickFile(task) {
      const document = await documentPicker.pickDocument();
      if (!document) {
        return null;
      }
      try {
        return {
          fileName: document.fileName,
          text: await readCsvFile(fileSystem, document.path, task),
        };
      } finally {
        await fileSystem.removePath(document.path).catch(console.warn);
      }
    },

    parseFile: ({ text }, options, task = new LongTask()) =>
      task.runSteps(parseGamesCsvInSteps(text, { today: toIsoDate(clock.getTime()), ...options })),

    planImport: (parsedCsv, choices, task) =>
      planImport(repository.getJournal(), { ...choices, parsedCsv, time: clock.getTime() }, task),

    importGames: (parsedCsv, choices, task) =>
      importGames(repository, { ...choices, parsedCsv, time: clock.getTime() }, task),

    async exportGames(destination, task) {
      const journal = repository.getJournal();
      const { isExported } = await exportFile(services, {
        destination,
        fileName: `bleacherbook-games-${toIsoDate(clock.getTime())}.csv`,
        mimeType: 'text/csv',
        writeFile: async path => fileSystem.writeText(path, await serializeGamesCsv(journal, task)),
      });
      return isExported ? journal.activeGames.length : null;
    },
  };
}
