import type { Coordinates, Report } from 'src/types';
import { SAMPLE_ADDRESS } from '../fakes/geocoder';
import { SAMPLE_SCENES, type SampleScene } from './scenes';

/** One day's photos, and the report that holds them. */
export interface SiteVisit {
  ageDays: number;
  coordinates: Coordinates;
  address: string;
  scenes: SampleScene[];
  report: Pick<Report, 'title' | 'site' | 'perPage'>;
}

function selectScenes(...names: string[]): SampleScene[] {
  return names.flatMap(name =>
    SAMPLE_SCENES.filter(scene => scene.name === name),
  );
}

export const SITE_VISITS: SiteVisit[] = [
  {
    ageDays: 4,
    coordinates: { lat: 40.74491, lon: -73.94872 },
    address: '85 Example Road, Queens, New York 11101',
    scenes: selectScenes('construction', 'wall-crack', 'roadworks'),
    report: { title: 'Weekly site progress', site: null, perPage: 1 },
  },
  {
    ageDays: 1,
    coordinates: { lat: 40.64555, lon: -74.01263 },
    address: '410 Sample Avenue, Brooklyn, New York 11220',
    scenes: selectScenes(
      'electrical-panel',
      'plant-room',
      'wall-crack',
      'solar-roof',
    ),
    report: { title: 'Building services survey', site: 'Depot', perPage: 1 },
  },
  {
    ageDays: 0,
    coordinates: { lat: 40.712912, lon: -74.006148 },
    address: SAMPLE_ADDRESS,
    scenes: selectScenes(
      'rooftop',
      'solar-roof',
      'electrical-panel',
      'plant-room',
      'construction',
    ),
    report: {
      title: 'Rooftop installation check',
      site: 'Library, Block C',
      perPage: 2,
    },
  },
];
