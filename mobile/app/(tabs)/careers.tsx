export { CareersScreen as default } from '../../src/screens/careers/CareersScreen';
