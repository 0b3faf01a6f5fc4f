import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

let picksInUse = 0;

async function copiesOf(file) {
  if (Platform.OS === 'ios') return file ? [decodeURIComponent(file.uri.replace('file://', ''))] : [];
  // Android's photo picker also leaves a copy that it does not name. A document there is the user's own, not a copy.
  const folder = BlobUtil.fs.dirs.CacheDir;
  const names = picksInUse > 0 ? [] : await BlobUtil.fs.ls(folder);
  return names.filter(name => name.startsWith(ANDROID_COPY_PREFIX)).map(name => `${folder}/${name}`);
}

function discard(file) {
  picksInUse--;
  return copiesOf(file)
    .then(paths => Promise.all(paths.map(path => BlobUtil.fs.unlink(path))))
    .catch(() => {});
}

/** Wraps a picker so that its file has `discard()`, which deletes the copies that picking made in the app's cache. */
export const withDiscard = pick => async () => {
  picksInUse++;
  let file = null;
  try {
    file = await pick();
    return file && { ...file, discard: () => discard(file) };
  } finally {
    if (!file) await discard(null);
  }
};

/** The same for one of several documents that were picked together. */
export function discardable(file) {
  picksInUse++;
  return { ...file, discard: () => discard(file) };
}
