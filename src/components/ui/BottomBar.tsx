import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { addToToastLayout } from '@/store/toastLayout';

/** A view of controls at the bottom of a screen. Toasts appear above it. */
export const BottomBar = (props: Omit<ViewProps, 'onLayout'>) => {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused) return addToToastLayout('barHeight', height);
  }, [height, isFocused]);

  return (
    <View {...props} onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))} />
  );
};
