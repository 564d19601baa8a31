import { useCallback, useState } from 'react';

/** What a sheet is about. `subject` outlasts `close`, so the sheet keeps its rows as it leaves. */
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
