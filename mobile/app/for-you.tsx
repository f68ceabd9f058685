export { ForYouScreen as default } from '../src/screens/careers/ForYouScreen';
