import { useState } from 'react';

import { assignColumn, type CsvField } from '@/csv/columns';
import type { CsvOptions, ParsedCsv } from '@/csv/parseGamesCsv';
import type { LongTask } from '@/domain/LongTask';
import { useLongTask, type LongTaskState } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';
import type { CsvFile } from '@/stores/csvActions';

export interface ParsedFile {
  file: CsvFile;
  /** The user's corrections, with which `parsedCsv` was parsed. */
  options: CsvOptions;
  parsedCsv: ParsedCsv;
}

export interface CsvReview extends Omit<LongTaskState, 'runTask'> {
  parsedFile: ParsedFile | null;
  pickFile: () => Promise<void>;
  changeOptions: (changes: CsvOptions) => void;
  changeColumn: (field: CsvField, columnIndex: number | null) => void;
}

const FAILURE_TITLE = 'This file can’t be imported';
const DECODE_FRACTION = 0.1;

/** Holds the chosen file, and parses it again after each correction. */
export function useCsvReview(): CsvReview {
  const { csvActions } = useStores();
  const { runTask, ...taskState } = useLongTask();
  const [parsedFile, setParsedFile] = useState<ParsedFile | null>(null);

  async function parseFile(file: CsvFile, options: CsvOptions, task: LongTask): Promise<void> {
    setParsedFile({ file, options, parsedCsv: await csvActions.parseFile(file, options, task) });
  }

  function pickFile(): Promise<void> {
    return runTask(FAILURE_TITLE, async task => {
      setParsedFile(null);
      const file = await csvActions.pickFile(task.createSubtask(0, DECODE_FRACTION));
      if (file) {
        await parseFile(file, {}, task.createSubtask(DECODE_FRACTION, 1));
      } else {
        setParsedFile(parsedFile);
      }
    });
  }

  function changeOptions(changes: CsvOptions): void {
    if (parsedFile) {
      runTask(FAILURE_TITLE, task =>
        parseFile(parsedFile.file, { ...parsedFile.options, ...changes }, task),
      );
    }
  }

  function changeColumn(field: CsvField, columnIndex: number | null): void {
    const columnMapping = assignColumn(
      parsedFile?.parsedCsv.columnMapping ?? {},
      field,
      columnIndex,
    );
    // An answer about one column's dates does not apply to another's.
    changeOptions(field === 'date' ? { columnMapping, dateOrder: undefined } : { columnMapping });
  }

  return { ...taskState, parsedFile, pickFile, changeOptions, changeColumn };
}
