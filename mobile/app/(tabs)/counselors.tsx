export { CounselorsScreen as default } from '../../src/screens/counselors/CounselorsScreen';
