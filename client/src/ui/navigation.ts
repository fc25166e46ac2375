// Every entity with screens uses these paths: /{entity}/new, /{entity}/:id and /{entity}/:id/edit.
// Unlike `router.push`, `router.navigate` opens one screen after a double tap.
import type { EntityName } from '@crm/domain/schema/registry';
import { router, useSegments } from 'expo-router';

export function openRecord(
  entityName: EntityName,
  id: string,
  params: Record<string, string> = {},
): void {
  router.navigate({ pathname: `/${entityName}/${id}`, params });
}

export function openNewForm(entityName: EntityName, params: Record<string, string> = {}): void {
  router.navigate({ pathname: `/${entityName}/new`, params });
}

export function openEditForm(entityName: EntityName, id: string): void {
  router.navigate(`/${entityName}/${id}/edit`);
}

export function openSearch(): void {
  router.navigate('/search');
}

/** Returns a function that opens a tab or sidebar destination, closing the screens above it. */
export function useOpenDestination(): (path: string) => void {
  const segments: string[] = useSegments();
  return (path) => (segments.includes('(tabs)') ? router.navigate(path) : router.dismissTo(path));
}

/** `fallbackPath` is used when the screen was opened from a link and has no history. */
export function goBack(fallbackPath = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
