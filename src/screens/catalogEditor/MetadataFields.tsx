import type { ReactElement } from 'react';

import { SeasonStartField } from '@/components/SeasonStartField';
import { TeamLevelField } from '@/components/TeamLevelField';
import { CityField } from '@/components/venueLocation/CityField';
import { VenueLocationField } from '@/components/venueLocation/VenueLocationField';
import type { CatalogRecord } from '@/domain/records';

interface MetadataFieldsProps {
  values: CatalogRecord;
  onChange: (changes: Partial<CatalogRecord>) => void;
}

export function MetadataFields({ values, onChange }: MetadataFieldsProps): ReactElement {
  if ('level' in values) {
    return <TeamLevelField value={values.level} onChange={level => onChange({ level })} />;
  }
  if ('seasonStartMonth' in values) {
    return (
      <SeasonStartField
        value={values.seasonStartMonth}
        onChange={seasonStartMonth => onChange({ seasonStartMonth })}
      />
    );
  }
  return (
    <>
      <CityField value={values.city} onChange={city => onChange({ city })} />
      <VenueLocationField venueName={values.name} location={values} onChange={onChange} />
    </>
  );
}
