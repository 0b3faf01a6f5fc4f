import { uploadable } from './browserFile';

const IMAGES = 'image/jpeg,image/png';

const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve([...input.files]);
    input.click();
  });

async function choose(attributes) {
  const [file] = await chooseFiles(attributes);
  return file ? { ...uploadable(file), preview: URL.createObjectURL(file) } : null;
}

/** Only a phone's browser opens the camera from a file field. */
export const hasCamera = 'capture' in document.createElement('input');
export const takePhoto = () => choose({ accept: IMAGES, capture: 'environment' });
export const pickPhoto = () => choose({ accept: IMAGES });
export const pickDocument = () => choose({ accept: `application/pdf,${IMAGES}` });
export const pickTables = async () =>
  (await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx', multiple: true })).map(uploadable);
