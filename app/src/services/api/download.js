import { serverUrl } from '../device/build';
import { fetchToFile } from '../device/files';
import { tokens } from './tokens';

/** Saves what a signed-in route gives: as a download on desktop, and where the user chooses on a phone. */
export const downloadFile = (path, filename) =>
  tokens.authorise(headers => fetchToFile({ url: `${serverUrl}/v1${path}`, headers, filename }));
