import { createImagePicker } from 'src/adapters/imagePicker';
import { createDeferred } from '../support/deferred';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const { launchImageLibrary } = jest.requireMock('react-native-image-picker');

beforeEach(() => {
  launchImageLibrary
    .mockReset()
    .mockResolvedValue({ assets: [{ uri: 'file:///tmp/our%20logo.png' }] });
});

it('asks for one photo in a compatible format, without resizing', async () => {
  await createImagePicker().pickImage();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'compatible',
  });
});

it('returns the path of the copy', async () => {
  expect(await createImagePicker().pickImage()).toBe('/tmp/our logo.png');
});

it('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await createImagePicker().pickImage()).toBeNull();
});

it.each([
  [
    { errorCode: 'others', errorMessage: 'Unsupported file type' },
    'errorCode=others, errorMessage=Unsupported file type',
  ],
  [{ assets: [] }, 'returned no image'],
  [{ assets: [{}] }, 'returned no image'],
])('rejects for the response %j', async (response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(createImagePicker().pickImage()).rejects.toThrow(expected);
});

it('treats a second call as cancelled while the picker is open', async () => {
  launchImageLibrary.mockReturnValueOnce(createDeferred().promise);
  const picker = createImagePicker();
  picker.pickImage();

  expect(await picker.pickImage()).toBeNull();
});

it('opens again after a failure', async () => {
  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });
  const picker = createImagePicker();
  await Promise.allSettled([picker.pickImage()]);

  expect(await picker.pickImage()).toBe('/tmp/our logo.png');
});
