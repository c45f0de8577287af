import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import type { VenueLocation } from '@/domain/catalogRecords';
import { formatCoordinates } from '@/domain/map/coordinates';
import { getCountryName } from '@/domain/map/countries';
import { getCoordinates, NO_LOCATION } from '@/domain/map/venueLocation';

import { SelectField } from '../SelectField';
import { VenueLocationSheet } from './VenueLocationSheet';

interface VenueLocationFieldProps {
  venueName: string;
  location: VenueLocation;
  onChange: (location: VenueLocation) => void;
}

export function VenueLocationField({
  venueName,
  location,
  onChange,
}: VenueLocationFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const coordinates = getCoordinates(location);

  return (
    <>
      <SelectField
        label="Map location"
        icon={MapPin}
        value={coordinates && formatCoordinates(coordinates)}
        placeholder="Put it on your map"
        hint={location.country ? getCountryName(location.country) : undefined}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange({ ...NO_LOCATION, city: location.city })}
      />
      {isSheetOpen && (
        <VenueLocationSheet
          venueName={venueName}
          location={location}
          onSubmit={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
