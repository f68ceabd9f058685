import { router } from 'expo-router';

// Unlike `push`, `navigate` does not open a screen twice on a double tap.

export function openCareer(careerId: string): void {
  router.navigate(`/career/${careerId}`);
}

export function openComparison(careerIds: string[]): void {
  router.navigate({ pathname: '/compare', params: { ids: careerIds.join(',') } });
}
