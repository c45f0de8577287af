import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { loadMapPage } from '@/assets/mapData';
import type { Coordinates } from '@/domain/map/coordinates';
import type { MapCommand, MapEvent, MapPin } from '@/domain/map/mapMessages';
import { useServices } from '@/hooks/useServices';
import type { HtmlViewHandle } from '@/platform/HtmlView';
import { colors, radius } from '@/theme';

interface MapViewProps {
  accessibilityLabel: string;
  /** The first view fits them. A new array redraws them, so keep its identity stable. */
  pins: readonly MapPin[];
  selectedPinId: string | null;
  /** The map moves here each time this object changes. */
  center?: Coordinates | null;
  onPinPress?: (pinId: string) => void;
  onMapPress: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** The bundled map page. It receives the current props again whenever it reloads. */
export function MapView({
  accessibilityLabel,
  pins,
  selectedPinId,
  center,
  onPinPress,
  onMapPress,
  style,
}: MapViewProps): ReactElement {
  const { HtmlView } = useServices();
  const htmlViewRef = useRef<HtmlViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);

  const postCommand = useCallback(
    (command: MapCommand) => {
      if (loadCount > 0) {
        htmlViewRef.current?.postMessage(JSON.stringify(command));
      }
    },
    [loadCount],
  );

  useEffect(() => postCommand({ type: 'setPins', pins }), [pins, postCommand]);
  useEffect(() => {
    if (center) {
      postCommand({ type: 'setCenter', center });
    }
  }, [center, postCommand]);
  // New pins start unselected, so this also runs when `pins` changes.
  useEffect(
    () => postCommand({ type: 'selectPin', pinId: selectedPinId }),
    [pins, selectedPinId, postCommand],
  );

  function handleMessage(message: string): void {
    const event: MapEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        return setLoadCount(count => count + 1);
      case 'pinPress':
        return onPinPress?.(event.pinId);
      case 'mapPress':
        return onMapPress(event.coordinates);
    }
  }

  return (
    <View style={[styles.frame, style]}>
      <HtmlView
        ref={htmlViewRef}
        html={loadMapPage()}
        accessibilityLabel={accessibilityLabel}
        onMessage={handleMessage}
      />
      {loadCount === 0 && (
        <ActivityIndicator
          accessibilityLabel="Loading the map"
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.mapWater,
  },
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.mapWater },
});
