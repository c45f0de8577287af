import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { ListGroup } from '@/components/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { useServices } from '@/hooks/useServices';

const ROWS_BY_SECTION: Record<string, ListRowProps[]> = {
  Privacy: [
    {
      icon: Smartphone,
      title: 'Your journal is on your phone',
      subtitle: 'It works with no account and no connection.',
    },
    {
      icon: Cloud,
      title: 'The cloud is your choice',
      subtitle:
        'If you sign in, your games and photos are also stored online, for your other devices and the people you invite. Your birthday isn’t.',
    },
    {
      icon: EyeOff,
      title: 'No ads, analytics or feed',
      subtitle: 'Nothing is public, and nothing records how you use the app.',
    },
    {
      icon: MapPinOff,
      title: 'No location',
      subtitle: 'The app never asks where you are, and removes the location from photos you add.',
    },
  ],
  Credits: [
    { title: 'Natural Earth', subtitle: 'Coasts, borders, lakes and rivers. Public domain.' },
    {
      title: 'GeoNames',
      subtitle:
        'Towns, selected from geonames.org. CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
    },
    { title: 'Leaflet', subtitle: 'Draws the map. BSD 2-Clause licence.' },
    { title: 'Nunito and Caveat', subtitle: 'Typefaces. SIL Open Font Licence 1.1.' },
    { title: 'Lucide', subtitle: 'Icons. ISC licence.' },
  ],
};

export function AboutScreen(): ReactElement {
  const { device } = useServices();

  return (
    <ScrollScreen>
      <View style={styles.header}>
        <Illustration name="stadium" />
        <AppText variant="title">Bleacherbook</AppText>
        <AppText color="textSecondary">Version {device.appVersion}</AppText>
      </View>
      {Object.entries(ROWS_BY_SECTION).map(([title, rows]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {rows.map(row => (
              <ListRow key={row.title} {...row} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
});
