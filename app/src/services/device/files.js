import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { toApiError } from '../api/ApiError';
import { nullIfDismissed } from './dismissal';

/** Downloads straight to disk and lets the user choose where the file goes. False if they back out. */
export async function fetchToFile({ url, headers, filename }) {
  const fileName = filename.replace(/[^\w.-]/g, '_');
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  try {
    const response = await BlobUtil.config({ path })
      .fetch('GET', url, headers)
      .catch(() => Promise.reject(toApiError({})));
    const { status, headers: given } = response.info();
    if (status !== 200) throw toApiError({ response: { status, data: await response.json().catch(() => null) } });
    const sourceUris = [encodeURI(`file://${path}`)];
    // Android cannot tell a plain file's type for itself.
    const [mimeType] = new Headers(given).get('Content-Type').split(';');
    const [saved] = (await saveDocuments({ sourceUris, fileName, mimeType, copy: true }).catch(nullIfDismissed)) ?? [];
    if (saved?.error) throw new Error(saved.error);
    return Boolean(saved);
  } finally {
    // No statement is left behind for the phone's next user.
    await BlobUtil.fs.unlink(path).catch(() => {});
  }
}
