// On phones and tablets, the system handles a hardware keyboard's keys for each control.

export function useControlKeys(): void {}
