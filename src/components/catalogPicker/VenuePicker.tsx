import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import { findVenue } from '@/domain/catalogLookup';
import { createVenue, type VenueLocation } from '@/domain/catalogRecords';
import { NO_LOCATION } from '@/domain/map/venueLocation';
import type { Venue } from '@/domain/records';
import { normalizeWhitespace } from '@/domain/text';
import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';

import type { OptionContent } from '../OptionRow';
import { CityField } from '../venueLocation/CityField';
import { VenueLocationField } from '../venueLocation/VenueLocationField';
import { CatalogPicker, type RecordPickerProps } from './CatalogPicker';
import { CreateRecordCard } from './CreateRecordCard';
import { useRecordsIncluding } from './useRecordsIncluding';

function describeVenue(venue: Venue): Pick<OptionContent, 'description' | 'icon'> {
  return { description: venue.city ?? undefined, icon: MapPin };
}

export function VenuePicker(pickerProps: RecordPickerProps<Venue>): ReactElement {
  const journal = useJournal('venues');
  const { clock } = useServices();
  const venues = useRecordsIncluding(journal.venues, pickerProps.selectedRecord);
  const [location, setLocation] = useState<VenueLocation>(NO_LOCATION);
  const city = normalizeWhitespace(location.city ?? '') || null;

  return (
    <CatalogPicker
      {...pickerProps}
      records={venues}
      noun="venue"
      describeRecord={describeVenue}
      renderCreateForm={(name, isNameInUse) => (
        <CreateRecordCard
          name={name}
          collapsedLabel={isNameInUse ? 'Same name, another city' : undefined}
          existingRecord={isNameInUse ? findVenue(venues, name, city) : undefined}
          createRecord={() => createVenue(venues, { ...location, name, city }, clock.getTime())}
          onSelect={pickerProps.onSelect}>
          <VenueLocationField venueName={name} location={location} onChange={setLocation} />
          <CityField
            value={location.city}
            onChange={text => setLocation({ ...location, city: text })}
          />
        </CreateRecordCard>
      )}
    />
  );
}
