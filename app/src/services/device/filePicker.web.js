const IMAGES = 'image/jpeg,image/png';

const choose = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ size: file.size, preview: URL.createObjectURL(file), formPart: file, discard() {} });
    };
    input.click();
  });

/** Only a phone's browser opens the camera from a file field. */
export const hasCamera = 'capture' in document.createElement('input');
export const takePhoto = () => choose({ accept: IMAGES, capture: 'environment' });
export const pickPhoto = () => choose({ accept: IMAGES });
export const pickDocument = () => choose({ accept: `application/pdf,${IMAGES}` });
