// On phones and tablets, the native navigator moves the focus between screens.
import type { RefObject } from 'react';

export function useScreenFocus(_screenRef: RefObject<unknown>, _isActive: boolean): void {}
