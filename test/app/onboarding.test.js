import { button, happen, launchSignedIn, pass, press, screen, setAppState, type } from './support/app';
import { draftSchema } from '@brolga/core/onboarding/draft';
import { randomUUID } from 'node:crypto';
import { goBack } from '../../app/src/navigation';
import { api, ApiError } from '../../app/src/services/api';
import { runAs, SYSTEMS } from './support/phone';
import { files } from './support/phoneFiles';

const ID = randomUUID();
const PATH = `/applications/${ID}`;
const UPLOADED = { id: ID, name: 'photo.jpg', content_type: 'image/jpeg', size: 900_000 };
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

async function openIdentityForm(details) {
  const application = {
    id: ID,
    kind: 'identity',
    status: 'draft',
    version: 0,
    details: draftSchema.parse(details),
    documents: [],
    today: '2027-03-02',
  };
  reads.mockImplementation(async (path, options) => (path === PATH ? application : get(path, options)));
  saves.mockReset().mockResolvedValue(application);
  uploads.mockReset().mockResolvedValue(UPLOADED);
  await launchSignedIn(PATH);
  return application;
}

const uploaded = () => uploads.mock.calls.map(([, form]) => form.getAll('file')[0]);
const wrongFormat = () => screen.getByText(/^That file is not a JPEG, PNG or PDF/);

describe.each(SYSTEMS)('on %s', (system, version) => {
  runAs(system, version);
  beforeEach(() => openIdentityForm(ALL_BUT_THE_PHOTO));

  test('a photo from the camera leaves the phone, whether or not its upload gets through', async () => {
    await press('Take a photo');
    expect(uploads).not.toHaveBeenCalled();

    files.chosen = { format: 'jpeg' };
    uploads.mockRejectedValueOnce(new Error('No connection'));
    await press('Take a photo');
    expect(screen.getByText('No connection')).toBeVisible();
    expect([...files.cache]).toEqual([]);

    uploads.mockImplementationOnce(async () => {
      expect([...files.cache]).toContain(uploaded()[1].uri.replace('file://', ''));
      return UPLOADED;
    });
    await press('Take a photo');
    expect(screen.getByText('photo.jpg')).toBeVisible();
    expect([...files.cache]).toEqual([]);
  });

  test('without the camera, the photo library is offered, and its HEIC photo is uploaded as JPEG', async () => {
    files.camera = system === 'ios' ? 'refused' : 'missing';
    await press('Take a photo');
    expect(
      screen.getByText(system === 'ios' ? /not allowed to use the camera/ : /camera is not available/),
    ).toBeVisible();
    expect(screen.getByText('You can upload a photo from your library instead.')).toBeVisible();

    files.chosen = { format: 'jpeg', size: 21 * 1024 ** 2 };
    await press('Choose from photo library');
    expect(screen.getByText('That file is 21 MB. The limit is 20 MB.')).toBeVisible();
    files.chosen = { format: 'heic', isUndecodable: true };
    await press('Choose from photo library');
    expect(wrongFormat()).toBeVisible();
    expect(uploads).not.toHaveBeenCalled();

    files.chosen = { format: 'heic' };
    await press('Choose from photo library');
    await pass(1000);
    expect(uploaded()).toMatchObject([{ name: 'photo.jpg', type: 'image/jpeg' }]);
    expect(screen.getByText('photo.jpg')).toBeVisible();
    expect(lastSaved()).toMatchObject({ ...ALL_BUT_THE_PHOTO, document: ID });
    expect([...files.cache]).toEqual([]);
  });

  test('a HEIC file is never uploaded, and a PDF is, leaving no copy', async () => {
    files.chosen = { format: 'heic' };
    await press('Choose a file');
    expect(uploads).not.toHaveBeenCalled();

    files.chosen = { format: 'pdf' };
    await press('Choose a file');
    expect(uploaded()).toMatchObject([{ name: 'my passport.pdf', type: 'application/pdf' }]);
    expect([...files.cache]).toEqual([]);
    expect(files.deleted.filter(path => !path.startsWith('/cache/'))).toEqual([]);
  });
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

test("a save whose reply was lost is not mistaken for another device's", async () => {
  const application = await openIdentityForm({});
  saves.mockRejectedValueOnce(new Error('No connection'));
  await type('Full legal name', 'Jo');
  await pass(1000);
  const stored = { ...application, version: 1, details: lastSaved() };
  reads.mockImplementation(async (path, options) => (path === PATH ? stored : get(path, options)));
  saves.mockRejectedValueOnce(new ApiError({ code: 'application_changed', message: 'Changed' }, 409));
  saves.mockResolvedValue({ version: 2 });

  await type('Full legal name', 'Jo Citizen');
  await pass(1000);
  expect(saves.mock.lastCall[1]).toMatchObject({ version: 1, details: { legal_name: 'Jo Citizen' } });
  expect(screen.queryByText(/other device/)).toBeNull();
});

test("the phone's Back goes through the steps, also those of an earlier visit, before it leaves", async () => {
  await openIdentityForm(ALL_BUT_THE_PHOTO);
  await happen(goBack);
  await press('Continue');
  expect(screen.getByRole('heading', { name: 'Your photo ID' })).toBeVisible();
  for (const step of ['Tax details', 'Where you live', 'About you']) {
    await happen(goBack);
    expect(screen.getByRole('heading', { name: step })).toBeVisible();
  }
  await happen(goBack);
  expect(screen.queryByText('About you')).toBeNull();
});
