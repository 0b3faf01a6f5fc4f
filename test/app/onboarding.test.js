import { button, happen, launchSignedIn, pass, press, screen, setAppState, type } from './support/app';
import { draftSchema } from '@brolga/core/onboarding/draft';
import { randomUUID } from 'node:crypto';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { api } from '../../app/src/services/api';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

const ID = randomUUID();
const PATH = `/applications/${ID}`;
const ALL_BUT_THE_PHOTO = {
  legal_name: 'Jo Citizen',
  dob: '1990-01-31',
  address: { street: '1 Reed St', suburb: 'Darwin', state: 'NT', postcode: '0800' },
  tax_status: 'not_provided',
  id_type: 'passport',
};

const { get } = api;
const [reads, saves, uploads] = ['get', 'put', 'post'].map(verb => jest.spyOn(api, verb));
const lastSaved = () => saves.mock.lastCall[1].details;
const libraryHas = fileSize =>
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///photo.jpg', fileName: 'photo.jpg', type: 'image/jpeg', fileSize }],
  });

async function openIdentityForm(details) {
  const application = {
    id: ID,
    kind: 'identity',
    status: 'draft',
    details: draftSchema.parse(details),
    documents: [],
    today: '2027-03-02',
  };
  reads.mockImplementation(async (path, options) => (path === PATH ? application : get(path, options)));
  saves.mockReset().mockResolvedValue(application);
  uploads.mockReset().mockResolvedValue({ id: ID, name: 'photo.jpg', content_type: 'image/jpeg', size: 900_000 });
  await launchSignedIn(PATH);
}

test('with the camera denied, the photo library is offered, and its photo is converted and uploaded', async () => {
  await openIdentityForm(ALL_BUT_THE_PHOTO);
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await press('Take a photo');
  expect(screen.getByText('You can upload a photo from your library instead.')).toBeVisible();
  expect(launchCamera).not.toHaveBeenCalled();

  libraryHas(21 * 1024 ** 2);
  await press('Choose from photo library');
  expect(screen.getByText('That file is 21 MB. The limit is 20 MB.')).toBeVisible();
  expect(uploads).not.toHaveBeenCalled();

  libraryHas(900_000);
  await press('Choose from photo library');
  await pass(1000);
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible' }),
  );
  expect(screen.getByText('photo.jpg')).toBeVisible();
  expect(lastSaved()).toMatchObject({ ...ALL_BUT_THE_PHOTO, document: ID });
});

test('a save that fails is shown, keeps what was typed, and is tried again on leaving the app', async () => {
  await openIdentityForm({});
  saves.mockRejectedValueOnce(new Error('No connection'));
  await type('Date of birth', '31011990');
  await happen(() => {});
  expect(button('Save again')).toBeVisible();

  await setAppState('background');
  expect([saves.mock.calls.length, lastSaved().dob]).toEqual([2, '31/01/1990']);
  await setAppState('active');
  expect(screen.queryByText('Save again')).toBeNull();
});
