import { router } from 'expo-router';

import type { TextRange } from '@/text';

/** `match` travels as offsets, so that no route parameter holds the user's text. */
export function openCard(id: string, match?: TextRange): void {
  const matchParameters = match && { matchStart: match.start, matchEnd: match.end };
  router.navigate({ pathname: '/card/[id]', params: { id, ...matchParameters } });
}

export function openCardList(): void {
  router.dismissTo('/');
}

export function openEditor(id: string): void {
  router.dismissTo({ pathname: '/card/[id]', params: { id } });
}

export function openStatistics(id: string): void {
  router.navigate({ pathname: '/card/[id]/advanced', params: { id } });
}

export function openSettings(): void {
  router.navigate('/settings');
}
