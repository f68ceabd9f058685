export { ChangePasswordScreen as default } from '../src/screens/profile/ChangePasswordScreen';
