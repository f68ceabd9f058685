import { router, type Href } from 'expo-router';
import { createContext, use } from 'react';

/** The first screen that the route guards allow. */
export const HomeHrefContext = createContext<Href>('/');

/** Goes back, or to the home screen when a link opened this screen without history. */
export function useGoBack(): () => void {
  const homeHref = use(HomeHrefContext);
  return () => (router.canGoBack() ? router.back() : router.replace(homeHref));
}
