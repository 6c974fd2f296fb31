import {
  groupPhotosByDay,
  sortOldestFirst,
} from 'src/domain/gallery/photoDays';
import { createPhotoRecord } from '../../support/photoRecords';

function createPhoto(id, localTime, tzOffsetMin = 0) {
  const timeMs = Date.parse(`${localTime}Z`) - tzOffsetMin * 60_000;
  return createPhotoRecord({
    id,
    capturedAt: new Date(timeMs).toISOString(),
    tzOffsetMin,
  });
}

function getIds(photos) {
  return photos.map(photo => photo.id);
}

function groupIds(photos) {
  return groupPhotosByDay(photos).map(day => getIds(day.photos));
}

const PHOTOS = Object.freeze([
  createPhoto('morning', '2027-01-08T00:00:00'),
  createPhoto('previous day', '2027-01-07T23:59:59'),
  createPhoto('evening', '2027-01-08T23:59:59'),
]);

it('sorts a selection oldest first', () => {
  expect(getIds(sortOldestFirst(PHOTOS))).toEqual([
    'previous day',
    'morning',
    'evening',
  ]);
});

it('has no day without photos', () => {
  expect(groupPhotosByDay([])).toEqual([]);
});

it('orders days and their photos newest first', () => {
  expect(groupIds(PHOTOS)).toEqual([['evening', 'morning'], ['previous day']]);
});

it('groups by the date in the stored offset of each photo', () => {
  const photos = [
    createPhoto('east', '2027-01-08T00:30:00', 540),
    createPhoto('west', '2027-01-08T23:30:00', -480),
  ];

  expect(groupIds(photos)).toEqual([['west', 'east']]);
});

it('orders two photos at 23:30 by instant on the night that the clocks go back', () => {
  const photos = [
    createPhoto('standard time', '2027-04-03T23:30:00', -240),
    createPhoto('summer time', '2027-04-03T23:30:00', -180),
  ];

  expect(groupIds(photos)).toEqual([['standard time', 'summer time']]);
});

it('lists a day once when travel across the date line returns to it', () => {
  const photos = [
    createPhoto('first', '2027-01-08T20:00:00', 780),
    createPhoto('second', '2027-01-09T06:00:00', 780),
    createPhoto('third', '2027-01-08T18:00:00', -600),
  ];

  expect(groupIds(photos)).toEqual([['second'], ['third', 'first']]);
});
