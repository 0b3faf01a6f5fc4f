import { showToast } from './toast';

export const showFailure = error => showToast(error.message);
