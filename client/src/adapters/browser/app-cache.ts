import type { AppCache } from '../../data/ports/app-cache.ts';

/** Runs only while the page loads, so the reload cannot discard typed text. */
async function applyDownloadedUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage('activate');
}

/** Returns undefined without service workers: over plain HTTP, and in some private windows. */
export function openAppCache(): AppCache | undefined {
  if (!('serviceWorker' in navigator)) return undefined;
  void applyDownloadedUpdate();
  return { storeFiles: () => navigator.serviceWorker.register('/service-worker.js') };
}
