export { PlanScreen as default } from '../../src/screens/plans/PlanScreen';
