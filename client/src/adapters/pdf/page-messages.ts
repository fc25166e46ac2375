/** From the Android page to the app. */
export const READY_MESSAGE = 'ready';
export const ERROR_MESSAGE = 'error';
/** From the app to the page, after the document's Base64 chunks. It is not valid Base64. */
export const END_MESSAGE = 'end-of-file';
