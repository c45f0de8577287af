import {
  Marker,
  type FitBoundsOptions,
  type LatLngTuple,
  type Layer,
  type Map as LeafletMap,
} from 'leaflet';
import { MarkerClusterGroup } from 'leaflet.markercluster';

import type { MapPin } from '@/domain/map/mapMessages';
import { colors, MIN_TOUCH_SIZE } from '@/theme';

import { createClusterIcon, createPinIcon } from './icons';

/** The padding leaves room for a pin above its point, the zoom buttons and the credit. */
const FIT_OPTIONS: FitBoundsOptions = {
  paddingTopLeft: [28, 56],
  paddingBottomRight: [68, 32],
  maxZoom: 8,
  animate: false,
};

/** Shows clustered pins. A cluster that zooming cannot separate spreads out when it is tapped. */
export class PinLayer {
  private readonly map: LeafletMap;
  private readonly clusterGroup: MarkerClusterGroup;
  private readonly onPinPress: (pinId: string) => void;
  private entriesById = new Map<string, { pin: MapPin; marker: Marker }>();
  private selectedPinId: string | null = null;

  constructor(map: LeafletMap, onPinPress: (pinId: string) => void) {
    this.map = map;
    this.onPinPress = onPinPress;
    this.clusterGroup = new MarkerClusterGroup({
      animate: map.options.zoomAnimation,
      maxClusterRadius: MIN_TOUCH_SIZE,
      showCoverageOnHover: false,
      spiderfyDistanceMultiplier: 1.8,
      spiderLegPolylineOptions: { color: colors.text, weight: 1.5, opacity: 0.5 },
      iconCreateFunction: cluster => createClusterIcon(cluster.getChildCount()),
      clusterLabel: cluster => `${cluster.getChildCount()} venues`,
    });
    // The plugin's types extend those of Leaflet 2, so they omit Leaflet 1's `Layer`.
    map.addLayer(this.clusterGroup as MarkerClusterGroup & Layer);
  }

  setPins(pins: readonly MapPin[], shouldFit: boolean): void {
    const entries = pins.map(pin => ({ pin, marker: this.createMarker(pin) }));
    this.entriesById = new Map(entries.map(entry => [entry.pin.id, entry]));
    this.clusterGroup.clearLayers();
    // Fitting after adding the markers would animate them out of their clusters.
    if (shouldFit) {
      this.fitPins();
    }
    this.clusterGroup.addLayers(entries.map(entry => entry.marker));
  }

  private fitPins(): void {
    const points = Array.from(this.entriesById.values(), ({ pin }): LatLngTuple => [
      pin.latitude,
      pin.longitude,
    ]);
    if (points.length > 0) {
      this.map.fitBounds(points, FIT_OPTIONS);
    }
  }

  /** Highlights the pin, and moves the map if the pin is off screen or inside a cluster. */
  selectPin(pinId: string | null): void {
    this.updateMarker(this.selectedPinId, false);
    this.selectedPinId = pinId;
    const marker = this.updateMarker(pinId, true);
    if (marker) {
      this.clusterGroup.zoomToShowLayer(marker);
    }
  }

  private createMarker({ id, latitude, longitude, isFavorite }: MapPin): Marker {
    const options = { icon: createPinIcon(isFavorite, false), keyboard: false };
    return new Marker([latitude, longitude], options).on('click', () => this.onPinPress(id));
  }

  private updateMarker(pinId: string | null, isSelected: boolean): Marker | undefined {
    const entry = pinId === null ? undefined : this.entriesById.get(pinId);
    return entry?.marker.setIcon(createPinIcon(entry.pin.isFavorite, isSelected));
  }
}
