import { pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { nullIfDismissed } from './dismissal';
import { discardable, withDiscard } from './pickedCopies';

// Large enough to read an ID, small enough to upload on a slow line. "compatible" turns HEIC into JPEG.
const PHOTO = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
  includeBase64: true,
};

// Told by their first bytes in base64, because Android still labels a photo HEIC after turning it into JPEG.
const PHOTO_FORMATS = [
  { start: '/9j/', type: 'image/jpeg', extension: 'jpg' },
  { start: 'iVBORw', type: 'image/png', extension: 'png' },
];

const documentTypes = () =>
  Platform.OS === 'ios' ? [types.pdf, 'public.jpeg', 'public.png'] : [types.pdf, 'image/jpeg', 'image/png'];

function photoFrom({ didCancel, errorCode, errorMessage, assets }) {
  if (didCancel) return null;
  if (errorCode) throw Object.assign(new Error(errorMessage ?? errorCode), { code: errorCode });
  const [{ uri, fileName, fileSize: size, base64 }] = assets;
  const format = PHOTO_FORMATS.find(({ start }) => base64?.startsWith(start));
  if (!format) return { uri, size, isWrongFormat: true };
  const { type, extension } = format;
  const name = fileName.replace(/(\.\w+)?$/, `.${extension}`);
  return { uri, size, preview: `data:${type};base64,${base64}`, formPart: { uri, name, type } };
}

// Some of Android's file providers ignore the types that were asked for.
const documentFrom = ([{ uri, name, type, size, hasRequestedType }]) => ({
  uri,
  size,
  isWrongFormat: !hasRequestedType,
  formPart: { uri, name, type },
});

// Refused the camera, the image picker opens a black viewfinder on iOS. Android's camera app needs no permission.
const isCameraRefused = async () =>
  Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED;

// Each gives a file to upload and then discard, or null if the user backs out.
// Errors have the code `permission` or `camera_unavailable`.
export const hasCamera = true;
export const takePhoto = withDiscard(async () =>
  photoFrom((await isCameraRefused()) ? { errorCode: 'permission' } : await launchCamera(PHOTO)),
);
export const pickPhoto = withDiscard(() => launchImageLibrary(PHOTO).then(photoFrom));
export const pickDocument = withDiscard(() => pick({ type: documentTypes() }).then(documentFrom, nullIfDismissed));

// Any type may be chosen, because apps label a CSV file in many ways. The server goes by what is in it.
export async function pickTables() {
  const picked = await pick({ allowMultiSelection: true }).catch(nullIfDismissed);
  return (picked ?? []).map(({ uri, name, type, size }) =>
    discardable({ uri, name, size, formPart: { uri, name, type: type ?? 'application/octet-stream' } }),
  );
}
