import { pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { nullIfDismissed } from './dismissal';

// Large enough to read an ID, small enough to upload on a slow line. "compatible" turns HEIC into JPEG.
const PHOTO = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const picked = ({ uri, name, type, size }) => ({ name, type, size, uri, formPart: { uri, name, type } });

function photoFrom({ didCancel, errorCode, errorMessage, assets }) {
  if (didCancel) return null;
  if (errorCode) throw Object.assign(new Error(errorMessage ?? errorCode), { code: errorCode });
  const [{ uri, fileName, type, fileSize }] = assets;
  return picked({ uri, name: fileName, type, size: fileSize });
}

// Refused the camera, the image picker opens a black viewfinder on iOS. Android's camera app needs no permission.
const isCameraRefused = async () =>
  Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED;

// Each gives a file, or null if the user backs out. Errors have the code `permission` or `camera_unavailable`.
export const hasCamera = true;
export const takePhoto = async () =>
  photoFrom((await isCameraRefused()) ? { errorCode: 'permission' } : await launchCamera(PHOTO));
export const pickPhoto = () => launchImageLibrary(PHOTO).then(photoFrom);
export const pickDocument = () =>
  pick({ type: [types.pdf, types.images] }).then(([file]) => picked(file), nullIfDismissed);
