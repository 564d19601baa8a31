import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const READING_FONT_SIZES = { small: 16, medium: 18, large: 21, extraLarge: 25 } as const;

export type ReadingSize = keyof typeof READING_FONT_SIZES;

/** The text size of articles on this device. */
export const useReadingSize = create<{ size: ReadingSize }>()(
  persist(() => ({ size: 'medium' as ReadingSize }), {
    name: 'readingSize',
    storage: createJSONStorage(() => AsyncStorage),
  })
);
