export { TabsLayout as default } from '../../src/screens/navigation/TabsLayout';
