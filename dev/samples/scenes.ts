export interface SampleScene {
  name: string;
  /** Relative to the project's root. */
  path: string;
  note: string;
}

const SCENE_NOTES = {
  rooftop:
    'Mast is plumb and all guy wires are tight. Reseal the cable entry before winter.',
  construction: 'Level 5 slab poured. Scaffold tags are in date.',
  'electrical-panel': 'Circuits labelled, terminals torqued.',
  'wall-crack': 'Stepped crack, 3 mm at its widest. Gauge fitted.',
  'plant-room': '',
  roadworks: 'Pipe bedded; backfill tomorrow.',
  'solar-roof': '',
};

export const SAMPLE_SCENES: SampleScene[] = Object.entries(SCENE_NOTES).map(
  ([name, note]) => ({ name, path: `dev/samples/scenes/${name}.jpg`, note }),
);

export const SAMPLE_PROFILE = {
  inspectorName: 'Site inspector',
  companyName: 'Kestrel Works',
};
export const SAMPLE_LOGO_PATH = 'dev/samples/logos/color.png';
