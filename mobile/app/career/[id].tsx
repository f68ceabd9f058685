export { CareerScreen as default } from '../../src/screens/careers/CareerScreen';
