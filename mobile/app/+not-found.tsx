export { NotFoundScreen as default } from '../src/screens/navigation/NotFoundScreen';
