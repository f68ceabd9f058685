import './src/theme/global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { AppProvider } from './src/screens/navigation/AppProvider';
import type { AppDependencies } from './src/stores/sessionStore';

const routes = require.context('./app', true, /\.tsx$/);

export function createApp(dependencies: AppDependencies): ComponentType {
  void preventAutoHideAsync();
  return function App() {
    return (
      <AppProvider dependencies={dependencies}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  };
}
