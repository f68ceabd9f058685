export { CounselorScreen as default } from '../../src/screens/counselors/CounselorScreen';
