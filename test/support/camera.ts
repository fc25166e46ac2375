/** Gives the page a fake camera that streams the PNG in `imageBytes`. */
export function showImageToCamera(page, imageBytes) {
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const { width, height } = image;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      // A canvas stream emits a frame only when the canvas is drawn on.
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [...imageBytes],
  );
}
