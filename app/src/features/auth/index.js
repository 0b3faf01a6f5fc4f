import { screen } from '../../navigation';
import { strings } from './strings';

export { NewPasswordField, Submit } from './fields';
export { LockGate } from './LockGate';
export { useAuthenticator } from './queries';
export { useRequestForm } from './useRequestForm';

export default {
  strings,
  screens: [
    screen('welcome', undefined, () => import('./WelcomeScreen'), { access: 'guest' }),
    screen('signIn', 'auth:signIn.title', () => import('./SignInScreen'), { access: 'guest' }),
    screen('signUp', 'auth:signUp.title', () => import('./SignUpScreen'), { access: 'guest' }),
    screen('resetPassword', 'auth:reset.title', () => import('./ResetPasswordScreen'), { access: 'guest' }),
    screen('changeEmail', 'auth:changeEmail.title', () => import('./ChangeEmailScreen')),
    screen('authenticator', 'auth:authenticator.title', () => import('./authenticator/AuthenticatorScreen')),
  ],
};
