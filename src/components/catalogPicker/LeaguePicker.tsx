import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';

import { createLeague } from '@/domain/catalogRecords';
import type { League } from '@/domain/records';
import { DEFAULT_SEASON_START_MONTH } from '@/domain/seasons';
import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';

import type { OptionContent } from '../OptionRow';
import { SeasonStartField } from '../SeasonStartField';
import { CatalogPicker, type RecordPickerProps } from './CatalogPicker';
import { CreateRecordCard } from './CreateRecordCard';
import { useRecordsIncluding } from './useRecordsIncluding';

function describeLeague(): Pick<OptionContent, 'icon'> {
  return { icon: Trophy };
}

export function LeaguePicker(pickerProps: RecordPickerProps<League>): ReactElement {
  const journal = useJournal('leagues');
  const { clock } = useServices();
  const leagues = useRecordsIncluding(journal.leagues, pickerProps.selectedRecord);
  const [seasonStartMonth, setSeasonStartMonth] = useState(DEFAULT_SEASON_START_MONTH);

  return (
    <CatalogPicker
      {...pickerProps}
      records={leagues}
      noun="league"
      describeRecord={describeLeague}
      renderCreateForm={(name, isNameInUse) =>
        !isNameInUse && (
          <CreateRecordCard
            name={name}
            createRecord={() => createLeague(leagues, { name, seasonStartMonth }, clock.getTime())}
            onSelect={pickerProps.onSelect}>
            <SeasonStartField value={seasonStartMonth} onChange={setSeasonStartMonth} />
          </CreateRecordCard>
        )
      }
    />
  );
}
