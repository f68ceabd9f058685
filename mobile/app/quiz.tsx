export { QuizScreen as default } from '../src/screens/quiz/QuizScreen';
