export { ResetPasswordScreen as default } from '../src/screens/auth/ResetPasswordScreen';
