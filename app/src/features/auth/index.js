import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const guest = (name, path, title, load) => ({
  name,
  path,
  title,
  access: 'guest',
  component: lazyNamed(load, `${name}Screen`),
});

export default {
  strings,
  screens: [
    guest('Welcome', '/', undefined, () => import('./WelcomeScreen')),
    guest('SignIn', '/sign-in', 'auth:signIn.title', () => import('./SignInScreen')),
    guest('SignUp', '/sign-up', 'auth:signUp.title', () => import('./SignUpScreen')),
    guest('Reset', '/reset-password', 'auth:reset.title', () => import('./ResetScreen')),
  ],
};
