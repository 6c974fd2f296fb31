import { screen } from '@testing-library/react-native';
import {
  fireViewEvent,
  getControl,
  getInput,
  queryControl,
  queryHeading,
  renderApp,
  tapControls,
  typeText,
} from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';
import { getStampedLines } from '../../../support/screenQueries';

let context;

function getStoredNote() {
  return context.stores.photos.getAll()[0].note;
}

beforeEach(async () => {
  context = await createScreenContext();
  await renderApp(context);
  await tapControls('Take photo');
});

it('is focused after the shutter', () => {
  expect(getInput('Note')).toHaveProp('autoFocus', true);
});

it('is not focused when the photo is opened from the Gallery', async () => {
  await tapControls('Next photo', 'Gallery', /^Photo at/);

  expect(getInput('Note')).toHaveProp('autoFocus', false);
});

it('saves itself', async () => {
  await typeText('Note', 'Loose tile');

  expect(getStoredNote()).toBe('Loose tile');
});

it('keeps a trailing space while the user types', async () => {
  await typeText('Note', 'Loose ');

  expect(getInput('Note').props.value).toBe('Loose ');
});

it('stops at 500 characters', () => {
  expect(getInput('Note')).toHaveProp('maxLength', 500);
});

it('says that the limit is reached at 500 characters', async () => {
  await typeText('Note', 'a'.repeat(500));

  expect(screen.getByText('Limit reached · 500 / 500')).toBeOnTheScreen();
});

it('shows no Re-stamp banner while the user types', async () => {
  await typeText('Note', 'Loose tile');

  expect(screen.queryByText('The note has changed.')).toBeNull();
});

it('offers Re-stamp when editing ends', async () => {
  await typeText('Note', 'Loose tile');

  await fireViewEvent(getInput('Note'), 'blur');

  expect(screen.getByText('The note has changed.')).toBeOnTheScreen();
});

it('is stamped before Share, which says so', async () => {
  await typeText('Note', 'Loose tile');

  await tapControls('Share');

  expect(getStampedLines(context)[0]).toContain('Loose tile');
  expect(screen.getByText('1 stamp updated before sharing.')).toBeOnTheScreen();
});

describe('after a failed save', () => {
  beforeEach(async () => {
    context.services.disk.freeBytes = 0;
    await typeText('Note', 'Loose tile');
  });

  it('keeps the text', () => {
    expect(getInput('Note')).toHaveDisplayValue('Loose tile');
  });

  it('shows the failure', () => {
    expect(screen.getByText(/^Your note isn’t saved yet/)).toBeOnTheScreen();
  });

  it('is saved by "Save note" once there is space', async () => {
    context.services.disk.freeBytes = 1_000_000_000;

    await tapControls('Save note');

    expect(getStoredNote()).toBe('Loose tile');
  });

  it('hides "Save note" once it is saved', async () => {
    context.services.disk.freeBytes = 1_000_000_000;

    await tapControls('Save note');

    expect(queryControl('Save note')).toBeNull();
  });

  it('asks before leaving', async () => {
    await tapControls('Next photo');

    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('lets the user delete the photo without a further question', async () => {
    await tapControls('Delete photo', 'Delete');

    expect(getControl('Take photo')).toBeOnTheScreen();
  });
});
