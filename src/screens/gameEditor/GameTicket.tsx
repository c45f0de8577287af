import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { LeaguePicker } from '@/components/catalogPicker/LeaguePicker';
import { VenuePicker } from '@/components/catalogPicker/VenuePicker';
import { Ticket } from '@/components/Ticket';
import type { GameFormValues } from '@/domain/gameForm';
import { formatVenue } from '@/domain/gameText';

import { CatalogRow } from './CatalogRow';
import { DateRow } from './DateRow';
import { TeamRow } from './TeamRow';
import { useHomeTeamSuggestions } from './useHomeTeamSuggestions';

/** The main fields, laid out as the ticket that Recap shows. */
export function GameTicket(): ReactElement {
  const applySuggestions = useHomeTeamSuggestions();
  const venue = useController<GameFormValues, 'venue'>({ name: 'venue' });
  const league = useController<GameFormValues, 'league'>({ name: 'league' });

  const stub = (
    <View>
      <DateRow />
      <CatalogRow
        label="Venue"
        placeholder="Add a venue"
        icon={MapPin}
        field={venue.field}
        formatRecord={formatVenue}
        Picker={VenuePicker}
      />
      <CatalogRow
        label="League"
        placeholder="Add a league"
        icon={Trophy}
        field={league.field}
        formatRecord={({ name }) => name}
        Picker={LeaguePicker}
      />
    </View>
  );

  return (
    <Ticket stub={stub}>
      <TeamRow side="home" onSelect={applySuggestions} />
      <TeamRow side="away" />
    </Ticket>
  );
}
