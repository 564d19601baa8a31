import { create } from 'zustand';

interface ToastLayout {
  /** The total height of the focused screen's bottom bars. */
  barHeight: number;
  openSheetCount: number;
}

export const useToastLayout = create<ToastLayout>(() => ({ barHeight: 0, openSheetCount: 0 }));

/** Adds `amount` to `field`, and returns the function that subtracts it. */
export const addToToastLayout = (field: keyof ToastLayout, amount: number) => {
  useToastLayout.setState(layout => ({ [field]: layout[field] + amount }));
  return () => useToastLayout.setState(layout => ({ [field]: layout[field] - amount }));
};
