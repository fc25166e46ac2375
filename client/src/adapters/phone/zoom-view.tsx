import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';

/** expo-image decodes at its layout size, so a larger layout, scaled down, stays sharp when zoomed. */
const OVERSAMPLING = 2;

/** Pinch, pan and double-tap. */
export function ZoomView({ children }: { children: ReactNode }): ReactNode {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  return (
    <GestureHandlerRootView
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <ResumableZoom maxScale={5}>
        <View style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
          <View
            style={{
              width: width * OVERSAMPLING,
              height: height * OVERSAMPLING,
              transform: [{ scale: 1 / OVERSAMPLING }],
            }}
          >
            {children}
          </View>
        </View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
