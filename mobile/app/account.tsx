export { AccountScreen as default } from '../src/screens/profile/AccountScreen';
