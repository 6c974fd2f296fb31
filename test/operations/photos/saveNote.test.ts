import { getStampChange } from 'src/domain/stamp/stampLines';
import { createAppContext } from 'src/operations/appContext';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { saveNote } from 'src/operations/photos/saveNote';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import { createTestContext } from '../../support/testContext';

let context;
let photo;

beforeEach(async () => {
  context = await createTestContext();
  photo = await capturePhoto(context);
});

it('trims the note and keeps its line breaks', () => {
  saveNote(context, photo.id, '  First\nSecond \n');

  expect(getPhoto(context, photo.id).note).toBe('First\nSecond');
});

it('persists the note', () => {
  saveNote(context, photo.id, 'Crack');

  expect(getPhoto(createAppContext(context.services), photo.id).note).toBe(
    'Crack',
  );
});

it('makes the stamp outdated', () => {
  saveNote(context, photo.id, 'Crack');

  expect(getStampChange(getPhoto(context, photo.id))).toBe('note');
});

it.each([
  ['a changed', 'Crack', '2027-01-08T19:03:27.000Z'],
  ['an unchanged', ' ', '2027-01-08T19:03:22.000Z'],
])('dates the record after %s note', async (_description, note, expected) => {
  await context.services.clock.advanceTime(5000);

  saveNote(context, photo.id, note);

  expect(getPhoto(context, photo.id).updatedAt).toBe(expected);
});

it('accepts 500 characters', () => {
  saveNote(context, photo.id, 'a'.repeat(500));

  expect(getPhoto(context, photo.id).note).toHaveLength(500);
});

it('rejects 501 characters', () => {
  expect(() => saveNote(context, photo.id, 'a'.repeat(501))).toThrow(
    'at most 500 characters',
  );
});

it('does not bring back a deleted photo', async () => {
  await deletePhotos(context, [photo.id]);

  saveNote(context, photo.id, 'Crack');

  expect(context.stores.photos.getAll()).toEqual([]);
});
