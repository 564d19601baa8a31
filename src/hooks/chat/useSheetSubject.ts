import { useCallback, useState } from 'react';

/** What a sheet is about. `close` keeps `subject`, so the rows stay during the exit animation. */
export const useSheetSubject = <Subject>() => {
  const [subject, setSubject] = useState<Subject>();
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((nextSubject: Subject) => {
    setSubject(nextSubject);
    setIsOpen(true);
  }, []);

  return { subject, isOpen, open, close: () => setIsOpen(false) };
};

export type SheetSubject<Subject> = ReturnType<typeof useSheetSubject<Subject>>;
