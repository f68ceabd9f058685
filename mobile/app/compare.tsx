export { CompareScreen as default } from '../src/screens/careers/CompareScreen';
