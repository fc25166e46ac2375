import { UserFacingError } from '@crm/domain/api/errors';
import { Linking } from 'react-native';

export async function openExternalUrl(url: string): Promise<void> {
  await Linking.openURL(url).catch(() => {
    throw new UserFacingError('This device has no app that can open that.');
  });
}
