/* The build defines a variable for each colour in src/theme.ts. */

html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--mapWater);
  font-family: Nunito, sans-serif;
  outline: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

.pin svg {
  overflow: visible;
  filter: drop-shadow(0 2px 2px rgb(48 40 20 / 35%));
  transform: scale(0.88);
  transform-origin: bottom;
}

.pin-body {
  fill: var(--primary);
  stroke: var(--print);
  stroke-width: 2;
  stroke-linejoin: round;
}

.pin-dot {
  fill: var(--print);
}

.pin-star {
  fill: var(--highlight);
}

.pin-selected svg {
  transform: scale(1.1);
}

.pin-selected .pin-body {
  fill: var(--error);
}

.cluster span {
  position: absolute;
  inset: 4px;
  display: grid;
  place-content: center;
  border: 2px solid var(--print);
  border-radius: 50%;
  background: var(--primary);
  box-shadow:
    0 0 0 4px rgb(43 115 48 / 22%),
    0 2px 4px rgb(48 40 20 / 35%);
  color: var(--onPrimary);
  font-size: 15px;
}

#map .leaflet-control-zoom {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 14px;
  box-shadow: 0 2px 8px rgb(48 40 20 / 16%);
}

#map .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
  font:
    24px/44px Nunito,
    sans-serif;
}

#map .leaflet-control-zoom a:active,
#map .leaflet-control-zoom .leaflet-disabled {
  background: var(--surfaceMuted);
  color: var(--borderStrong);
}

#map .leaflet-control-attribution {
  padding: 1px 8px;
  border-top-left-radius: 8px;
  background: rgb(255 253 248 / 85%);
  color: var(--textSecondary);
  font-size: 10px;
}
