export { ArchivedScreen as default } from '../src/screens/chat/ArchivedScreen';
