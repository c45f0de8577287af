import type { GeometryCollection, Topology } from 'topojson-specification';

import type { TownLabel } from './layout';

export type WorldTopology = Topology<
  Record<'countries' | 'subunits' | 'lakes' | 'rivers', GeometryCollection>
>;

/** The JSON that the build embeds in the page. */
export interface MapData {
  world: WorldTopology;
  /** The labels that first appear at each zoom level. */
  labelsByZoom: TownLabel[][];
}
