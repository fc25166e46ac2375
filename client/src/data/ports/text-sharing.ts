export interface TextSharing {
  /** Opens the share sheet. Null on a platform that has none. Dismissing it is not an error. */
  shareText: ((text: string) => Promise<void>) | null;
  copyText: (text: string) => Promise<void>;
}
