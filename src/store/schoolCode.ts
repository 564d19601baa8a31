import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The school code last used on this device, so that a child types it only once. */
export const useLastSchoolCode = create<{ schoolCode: string }>()(
  persist(() => ({ schoolCode: '' }), {
    name: 'schoolCode',
    storage: createJSONStorage(() => AsyncStorage),
  })
);
