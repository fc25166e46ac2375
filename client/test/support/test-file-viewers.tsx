import { View } from 'react-native';

/** The PDF view exposes the URI that it was given as its accessibility value. */
export const testFileViewers = {
  PdfView: ({ content, label }) => (
    <View accessible aria-label={label} aria-valuetext={content.uri} />
  ),
  ZoomView: ({ children }) => children,
};
