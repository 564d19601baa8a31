import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDraft } from '@/hooks/forms/useDraft';
import type { Gradebook, GradebookRow, ScoreChange } from '@/services/api/generated/types.gen';
import { parseTypedNumber } from '@/utils/text';

export interface ScoreInput {
  text: string;
  isExcused: boolean;
}

/** By student id. */
export type ScoreInputs = Record<string, ScoreInput>;

/** Accepts a comma as the decimal mark, as some keypads have, and the unfinished "7.". */
export const parseScore = (text: string) =>
  parseTypedNumber(text.replace(/,(?=\d{0,2}$)/, '.').replace(/\.$/, ''));

/** A negative `itemIndex` selects the term score. */
const getSavedInput = (row: GradebookRow, itemIndex: number): ScoreInput => {
  const cell = row.cells[itemIndex];
  if (!cell) return { text: String(row.termScore ?? ''), isExcused: false };
  const text = cell.state === 'entered' ? String(cell.score) : '';
  return { text, isExcused: cell.state === 'excused' };
};

export const getMarkedScore = (row: GradebookRow, itemIndex: number) => {
  const cell = row.cells[itemIndex];
  return cell && cell.state !== 'entered' ? cell.score : null;
};

const listEdits = (inputs: ScoreInputs, savedInputs: ScoreInputs) =>
  Object.entries(inputs).filter(([studentId, { text, isExcused }]) => {
    const saved = savedInputs[studentId];
    return text.trim() !== (saved?.text ?? '') || isExcused !== !!saved?.isExcused;
  });

/** One column's inputs. Edits are stored until the screen closes, so they survive a restart. */
export const useScoreEntryForm = (classId: string, gradebook: Gradebook, itemId?: string) => {
  const itemIndex = gradebook.items.findIndex(item => item.id === itemId);
  const [savedInputs] = useState<ScoreInputs>(() =>
    Object.fromEntries(gradebook.rows.map(row => [row.student.id, getSavedInput(row, itemIndex)]))
  );
  const form = useForm<ScoreInputs>({ defaultValues: savedInputs, mode: 'onChange' });
  const { subscribe, setValue, getValues } = form;
  const { storedDraft, saveDraft } = useDraft<ScoreInputs>(`scores:${classId}:${itemId ?? 'term'}`);

  useEffect(() => {
    if (storedDraft === undefined) return;
    for (const [studentId, input] of Object.entries(storedDraft ?? {})) {
      if (studentId in savedInputs) setValue(studentId, input, { shouldDirty: true });
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const edits = listEdits(values, savedInputs);
        void saveDraft(edits.length > 0 ? Object.fromEntries(edits) : null);
      },
    });
    return () => {
      unsubscribe();
      void saveDraft(null);
    };
  }, [saveDraft, savedInputs, setValue, storedDraft, subscribe]);

  const fillBlanks = (input: ScoreInput) => {
    for (const row of gradebook.rows) {
      const current = getValues(row.student.id);
      const isBlank = !current.text.trim() && !current.isExcused;
      const isAwaitingMark = row.cells[itemIndex]?.state === 'unmarked';
      if (isBlank && !isAwaitingMark && getMarkedScore(row, itemIndex) === null) {
        setValue(row.student.id, input, { shouldDirty: true });
      }
    }
  };

  const listChanges = (inputs: ScoreInputs): ScoreChange[] =>
    listEdits(inputs, savedInputs).map(([studentId, { text, isExcused }]) => ({
      itemId: itemId ?? null,
      studentId,
      score: isExcused || !text.trim() ? null : parseScore(text),
      isExcused,
    }));

  return { form, itemIndex, fillBlanks, listChanges };
};
