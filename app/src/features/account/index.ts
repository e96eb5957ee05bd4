// Signing up, in and out.

export { SignInScreen } from './SignInScreen';
export { signOut } from './signOut';
export { SignUpScreen } from './SignUpScreen';
