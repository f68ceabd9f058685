export { PrivacyScreen as default } from '../src/screens/auth/PrivacyScreen';
