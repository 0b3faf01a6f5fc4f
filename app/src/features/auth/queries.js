import { guestApi } from '../../services/api';
import { signInThrough } from '../../services/session';

export const requestCode = (email, purpose) => guestApi.post('/auth/codes', { email, purpose });
export const signIn = fields => signInThrough('/auth/sign-in', fields);
export const signUp = fields => signInThrough('/auth/sign-up', fields);
export const resetPassword = fields => signInThrough('/auth/reset', fields);
