import path from 'node:path';
import { parseArgs } from 'node:util';
import type Joi from 'joi';
import type { Coordinates, Report } from 'src/types';
import { reportFormSchema, settingsFormSchema } from 'src/utils/schema/forms';
import {
  MAX_REPORT_PHOTO_COUNT,
  MAX_TEXT_LENGTHS,
} from 'src/utils/schema/limits';
import { SAMPLE_ADDRESS } from '../fakes/geocoder';
import { SAMPLE_POSITION } from '../fakes/location';
import { SAMPLE_PROFILE, SAMPLE_SCENES } from '../samples/scenes';
import { parsePosition } from './parsePosition';

const USAGE = `Usage: npm run sample-report -- --output-directory DIR [--logo FILE] [--company TEXT] [--title TEXT]
       [--note TEXT] [--address TEXT] [--position=LAT,LON] [--dms] [--per-page 1|2] [PHOTO...]`;

export interface SampleReportOptions {
  outputDirectory: string;
  logoPath: string | null;
  companyName: string;
  title: string;
  address: string;
  position: Coordinates;
  isDms: boolean;
  perPage: Report['perPage'];
  photos: { path: string; note: string }[];
}

/** npm runs scripts from the project's root, and records the user's directory in INIT_CWD. */
function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

/** Applies the rule of one of the app's form fields to an option's text. */
function parseFormText(
  optionName: string,
  fieldSchema: Joi.Schema,
  text: string,
): string {
  const { value, error } = fieldSchema.validate(text);
  if (error) {
    throw new Error(`--${optionName}: ${error.message}`);
  }
  return value;
}

export function parseSampleReportOptions(args: string[]): SampleReportOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      logo: { type: 'string' },
      company: { type: 'string', default: SAMPLE_PROFILE.companyName },
      title: { type: 'string', default: 'Site inspection' },
      note: { type: 'string' },
      address: { type: 'string', default: SAMPLE_ADDRESS },
      position: {
        type: 'string',
        default: `${SAMPLE_POSITION.lat},${SAMPLE_POSITION.lon}`,
      },
      dms: { type: 'boolean', default: false },
      'per-page': { type: 'string', default: '1' },
    },
  });

  const perPage = Number(values['per-page']);
  if (!values['output-directory']) {
    throw new Error(USAGE);
  }
  if (perPage !== 1 && perPage !== 2) {
    throw new Error(
      `--per-page must be 1 or 2, received "${values['per-page']}"`,
    );
  }
  if ((values.note ?? '').trim().length > MAX_TEXT_LENGTHS.note) {
    throw new Error(
      `--note: Use ${MAX_TEXT_LENGTHS.note} characters or fewer.`,
    );
  }
  if (positionals.length > MAX_REPORT_PHOTO_COUNT) {
    throw new Error(`A report holds up to ${MAX_REPORT_PHOTO_COUNT} photos.`);
  }

  const photos =
    positionals.length > 0
      ? positionals.map(photoPath => ({
          path: resolveUserPath(photoPath),
          note: '',
        }))
      : SAMPLE_SCENES;
  return {
    outputDirectory: resolveUserPath(values['output-directory']),
    logoPath: values.logo === undefined ? null : resolveUserPath(values.logo),
    companyName: parseFormText(
      'company',
      settingsFormSchema.extract('companyName'),
      values.company,
    ),
    title: parseFormText(
      'title',
      reportFormSchema.extract('title'),
      values.title,
    ),
    address: values.address.trim(),
    position: parsePosition(values.position),
    isDms: values.dms,
    perPage,
    photos: photos.map(photo => ({
      path: photo.path,
      note: values.note ?? photo.note,
    })),
  };
}
