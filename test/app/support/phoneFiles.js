import { Platform } from 'react-native';

const CACHE = '/cache';
const FORMATS = {
  jpeg: { type: 'image/jpeg', uti: 'public.jpeg', bytes: 'ffd8ffe00010' },
  heic: { type: 'image/heic', uti: 'public.heic', bytes: '000000186674797068656963' },
  csv: { type: 'text/csv', uti: 'public.comma-separated-values-text' },
  pdf: { type: 'application/pdf', uti: 'com.adobe.pdf' },
};

/**
 * The phone's camera and files. `chosen` is what its owner picks, `{ format, size, isUndecodable }`, or null to back
 * out. `camera` works, or is refused or missing. `saving` works, or is cancelled, or fails.
 */
export const files = {};

export const resetFiles = () =>
  Object.assign(files, {
    cache: new Set(),
    deleted: [],
    camera: 'works',
    chosen: null,
    saving: 'works',
    saved: [],
    download: jest.fn(),
  });

const isIos = () => Platform.OS === 'ios';
const dismissal = () => Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

function cached(name) {
  files.cache.add(`${CACHE}/${name}`);
  return encodeURI(`file://${CACHE}/${name}`);
}

// Both systems re-encode a photo as JPEG. Android keeps the old label, and makes a second copy.
async function choosePhoto({ includeBase64, assetRepresentationMode }) {
  if (!files.chosen) return { didCancel: true };
  const { format, size = 900_000, isUndecodable } = files.chosen;
  const isConverted = !isUndecodable && assetRepresentationMode === 'compatible';
  const label = isIos() ? 'jpg' : format;
  if (!isIos()) cached(`rn_image_picker_lib_temp_2.${label}`);
  const asset = {
    uri: cached(`${isIos() ? 'photo' : 'rn_image_picker_lib_temp_1'}.${label}`),
    fileName: `photo.${label}`,
    type: `image/${label}`,
    fileSize: size,
    base64: includeBase64
      ? Buffer.from(FORMATS[isConverted ? 'jpeg' : format].bytes, 'hex').toString('base64')
      : undefined,
  };
  return { assets: [asset] };
}

export const askForCamera = async () => (files.camera === 'refused' ? 'blocked' : 'granted');

export const imagePicker = {
  launchImageLibrary: choosePhoto,
  async launchCamera(options) {
    if (files.camera === 'refused') throw new Error('The viewfinder is black');
    return files.camera === 'missing' ? { errorCode: 'camera_unavailable' } : choosePhoto(options);
  },
};

export const documentPicker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  get types() {
    return { pdf: FORMATS.pdf[isIos() ? 'uti' : 'type'] };
  },

  // iOS greys out other types, and gives a copy. Android may give any file, and gives the original.
  async pick({ type: wanted }) {
    const { format, size = 900_000 } = files.chosen ?? {};
    const { type, uti } = FORMATS[format] ?? {};
    const hasRequestedType = !wanted || wanted.includes(isIos() ? uti : type);
    if (!format || (isIos() && !hasRequestedType)) throw dismissal();
    const name = `my passport.${format}`;
    return [{ uri: isIos() ? cached(name) : 'content://documents/1', name, type, size, hasRequestedType }];
  },

  async saveDocuments({ sourceUris: [uri], fileName, mimeType }) {
    if (files.saving === 'cancelled') throw dismissal();
    if (!files.cache.has(decodeURI(uri).replace('file://', ''))) return [{ error: 'No such file' }];
    if (files.saving === 'fails') return [{ error: 'No space left' }];
    files.saved.push({ fileName, mimeType });
    return [{ error: null }];
  },
};

export const blobUtil = {
  fs: {
    dirs: { CacheDir: CACHE },
    ls: async () => [...files.cache].map(path => path.slice(CACHE.length + 1)),
    async unlink(path) {
      files.deleted.push(path);
      files.cache.delete(path);
    },
  },
  config: ({ path }) => ({
    async fetch(_, url, headers) {
      files.cache.add(path);
      const { status, type, body } = await files.download(url, headers);
      return { info: () => ({ status, headers: { 'content-type': type } }), json: async () => body };
    },
  }),
};
