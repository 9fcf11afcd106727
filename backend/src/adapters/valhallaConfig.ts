import { MAX_ROAD_SNAP_METERS } from '@jekpas/contracts';
import type { ValhallaConfig } from '@valhallajs/valhallajs';

/** Valhalla refuses to start without these keys, although they limit actions that are not used. */
const UNUSED_ACTION_LIMITS = {
  skadi: { max_shape: 0, min_resample: 10 },
  isochrone: {
    max_contours: 0,
    max_time_contour: 0,
    max_distance_contour: 0,
    max_distance: 0,
    max_locations: 0,
  },
  trace: {
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_shape: 0,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  max_alternates: 0,
  max_exclude_locations: 0,
  max_radius: 0,
  max_exclude_polygons_length: 0,
};

/** The configuration for building the graph in `graphDirectory` and for routing on it. */
export function createValhallaConfig(graphDirectory: string): ValhallaConfig {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDirectory,
      // The hierarchy prunes minor roads from long searches, which would miss the shortest route.
      hierarchy: false,
      shortcuts: false,
      // No node has the tag, so every road has the same density, and a metre costs the same.
      data_processing: { use_urban_tag: true },
    },
    loki: {
      actions: ['route', 'locate'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 0,
        search_cutoff: MAX_ROAD_SNAP_METERS,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    // The heuristic never overestimates, so the search need not go on past the best connection.
    thor: { bidirectional_astar: { threshold_delta: 0 } },
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      auto: {
        max_distance: 5_000_000,
        max_locations: 2,
        max_matrix_distance: 0,
        max_matrix_location_pairs: 0,
      },
      max_reachability: 5000,
      allow_hard_exclusions: true,
      ...UNUSED_ACTION_LIMITS,
    },
  };
}
