import { useApiQuery } from '../../hooks';
import { api, guestApi } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';
import { signInThrough } from '../../services/session';

export const requestCode = (email, purpose) => guestApi.post('/auth/codes', { email, purpose });
export const signIn = fields => signInThrough('/auth/sign-in', fields);
export const signUp = fields => signInThrough('/auth/sign-up', fields);
export const resetPassword = fields => signInThrough('/auth/reset', fields);

const changeLogin = (path, body) =>
  api.post(path, body).finally(() => queryClient.invalidateQueries({ queryKey: ['me'] }));

export const requestEmailCode = body => api.post('/me/email/codes', body);
export const changeEmail = body => changeLogin('/me/email', body);

const AUTHENTICATOR_PATHS = { add: '/key', finish: '', recovery_codes: '/recovery-codes', remove: '/removal' };

export const useAuthenticator = () => useApiQuery(['me', 'authenticator'], '/me/authenticator', { staleTime: 0 });
export const changeAuthenticator = (change, body) =>
  changeLogin(`/me/authenticator${AUTHENTICATOR_PATHS[change]}`, body);
