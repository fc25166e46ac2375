import type { Device } from '@crm/domain/api/accounts';

export async function describeDevice(
  userAgent: string | null,
): Promise<Pick<Device, 'name' | 'isMobile'>> {
  // The phone app sends the user agent of its platform's HTTP library.
  if (userAgent?.includes('CFNetwork')) return { name: 'App on iPhone or iPad', isMobile: true };
  if (userAgent?.includes('okhttp')) return { name: 'App on Android', isMobile: true };

  const { default: Bowser } = await import('bowser');
  const { browser, os, platform } = Bowser.parse(userAgent ?? 'unknown');
  return {
    name: [browser.name, os.name].filter(Boolean).join(' on ') || 'Unknown device',
    isMobile: platform.type === 'mobile' || platform.type === 'tablet',
  };
}
