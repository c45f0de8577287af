import 'leaflet/dist/leaflet.css';
import './styles.css';

import { Control, Map as LeafletMap } from 'leaflet';

import { roundDegrees } from '@/domain/map/coordinates';
import { MAP_CREDIT } from '@/domain/map/mapCredit';
import type { MapCommand, MapEvent } from '@/domain/map/mapMessages';

import { BaseLayer } from './BaseLayer';
import { MAX_ZOOM } from './layout';
import type { MapData } from './MapData';
import { PinLayer } from './PinLayer';

declare const ReactNativeWebView: { postMessage(message: string): void };

const TOWN_ZOOM = 9;

function postEvent(event: MapEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function readMapData(): MapData {
  return JSON.parse(document.getElementById('data')?.textContent ?? '');
}

async function loadFont(): Promise<void> {
  const fontBytes = require('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf');
  document.fonts.add(await new FontFace('Nunito', fontBytes).load());
}

/** A web view can load before it has a size, and its first layout fires no `resize` event. */
function waitForLayout(): Promise<void> {
  return new Promise(resolve => {
    new ResizeObserver(([{ contentRect }], observer) => {
      if (contentRect.width > 0 && contentRect.height > 0) {
        observer.disconnect();
        resolve();
      }
    }).observe(document.body);
  });
}

function createMap(): LeafletMap {
  const isAnimated = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  return new LeafletMap('map', {
    center: [30, -20],
    zoom: 1,
    minZoom: 0,
    maxZoom: MAX_ZOOM,
    maxBounds: [
      [-90, -220],
      [90, 220],
    ],
    attributionControl: false,
    zoomControl: false,
    fadeAnimation: false,
    inertia: isAnimated,
    zoomAnimation: isAnimated,
  })
    .addControl(new Control.Zoom({ position: 'topright' }))
    .addControl(new Control.Attribution({ prefix: MAP_CREDIT }));
}

async function startPage(): Promise<void> {
  const baseLayer = new BaseLayer(readMapData());
  await Promise.all([loadFont(), waitForLayout()]);
  const map = createMap();
  const pinLayer = new PinLayer(map, pinId => postEvent({ type: 'pinPress', pinId }));

  function runCommand(command: MapCommand): void {
    switch (command.type) {
      case 'setPins':
        // The first pins decide the view, so no tile is drawn before they arrive.
        pinLayer.setPins(command.pins, !map.hasLayer(baseLayer));
        map.addLayer(baseLayer);
        break;
      case 'selectPin':
        pinLayer.selectPin(command.pinId);
        break;
      case 'setCenter':
        map.setView([command.center.latitude, command.center.longitude], TOWN_ZOOM, {
          animate: false,
        });
        break;
    }
  }

  map.on('click', ({ latlng }) => {
    const { lat, lng } = latlng.wrap();
    const coordinates = { latitude: roundDegrees(lat), longitude: roundDegrees(lng) };
    postEvent({ type: 'mapPress', coordinates });
  });
  window.addEventListener('message', event => runCommand(JSON.parse(event.data)));
  postEvent({ type: 'ready' });
}

startPage();
