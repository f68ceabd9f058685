export { RenderErrorScreen as ErrorBoundary } from '../src/screens/navigation/RenderErrorScreen';
export { RootLayout as default } from '../src/screens/navigation/RootLayout';
