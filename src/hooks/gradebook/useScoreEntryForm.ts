import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useMembership } from '@/hooks/app/useMembership';
import { useDraft } from '@/hooks/forms/useDraft';
import type {
  Gradebook,
  GradebookCell,
  GradebookRow,
  ScoreChange,
} from '@/services/api/generated/types.gen';
import { useSessionStore } from '@/store/session';
import { parseTypedNumber } from '@/utils/text';

export interface TypedScore {
  text: string;
  isExcused: boolean;
}

export interface ScoreInput extends TypedScore {
  /** The saved cell that the input started from. The server refuses an edit if it has changed. */
  seenCell: GradebookCell;
}

/** By student id. */
export type ScoreInputs = Record<string, ScoreInput>;

/** Accepts a comma as the decimal mark, as some keypads have, and the unfinished "7.". */
export const parseScore = (text: string) =>
  parseTypedNumber(text.replace(/,(?=\d{0,2}$)/, '.').replace(/\.$/, ''));

const buildInput = (seenCell: GradebookCell): ScoreInput => ({
  text: seenCell.state === 'entered' ? String(seenCell.score) : '',
  isExcused: seenCell.state === 'excused',
  seenCell,
});

/** A negative `itemIndex` selects the term score. */
export const getSavedInput = ({ cells, termScore }: GradebookRow, itemIndex: number) =>
  buildInput(
    cells[itemIndex] ?? { state: termScore === null ? 'notDue' : 'entered', score: termScore }
  );

/** The score of an exam attempt, which cannot be typed over. */
export const getMarkedScore = (row: GradebookRow, itemIndex: number) => {
  const cell = row.cells[itemIndex];
  return cell && cell.state !== 'entered' ? cell.score : null;
};

const isEdited = ({ text, isExcused, seenCell }: ScoreInput) => {
  const saved = buildInput(seenCell);
  return text.trim() !== saved.text || isExcused !== saved.isExcused;
};

const listEdits = (inputs: ScoreInputs) =>
  Object.entries(inputs).filter(([, input]) => isEdited(input));

/** One column's inputs. Edits are stored until the screen closes, so they survive a restart. */
export const useScoreEntryForm = (classId: string, { items, rows }: Gradebook, itemId?: string) => {
  const { orgId } = useMembership();
  const itemIndex = items.findIndex(item => item.id === itemId);
  const [defaultValues] = useState<ScoreInputs>(() =>
    Object.fromEntries(rows.map(row => [row.student.id, getSavedInput(row, itemIndex)]))
  );
  const form = useForm<ScoreInputs>({ defaultValues, mode: 'onChange' });
  const { subscribe, setValue, getValues, resetField } = form;
  const { storedDraft, saveDraft } = useDraft<ScoreInputs>(`scores:${classId}:${itemId ?? 'term'}`);

  useEffect(() => {
    if (storedDraft === undefined) return;
    for (const [studentId, input] of Object.entries(storedDraft ?? {})) {
      if (studentId in defaultValues) setValue(studentId, input, { shouldDirty: true });
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const edits = listEdits(values);
        void saveDraft(edits.length > 0 ? Object.fromEntries(edits) : null);
      },
    });
    return () => {
      unsubscribe();
      // An expired session or a switch of organisation unmounts the screen without asking.
      if (useSessionStore.getState().orgId === orgId) void saveDraft(null);
    };
  }, [orgId, saveDraft, defaultValues, setValue, storedDraft, subscribe]);

  // An input that has not been edited follows the server, such as after marking in the queue.
  useEffect(() => {
    for (const row of rows) {
      const input = getValues(row.student.id);
      const saved = getSavedInput(row, itemIndex);
      const { state, score } = saved.seenCell;
      const hasChanged = state !== input.seenCell.state || score !== input.seenCell.score;
      if (hasChanged && !isEdited(input)) resetField(row.student.id, { defaultValue: saved });
    }
  }, [getValues, itemIndex, resetField, rows]);

  const fillBlanks = (typed: TypedScore) => {
    for (const row of rows) {
      const input = getValues(row.student.id);
      const isBlank = !input.text.trim() && !input.isExcused;
      const isAwaitingMark = row.cells[itemIndex]?.state === 'unmarked';
      if (isBlank && !isAwaitingMark && getMarkedScore(row, itemIndex) === null) {
        setValue(row.student.id, { ...input, ...typed }, { shouldDirty: true });
      }
    }
  };

  const listChanges = (): ScoreChange[] =>
    listEdits(getValues())
      // The form keeps the input of a student who has left the class, which the server refuses.
      .filter(([studentId]) => rows.some(row => row.student.id === studentId))
      .map(([studentId, { text, isExcused, seenCell }]) => ({
        itemId: itemId ?? null,
        studentId,
        score: isExcused || !text.trim() ? null : parseScore(text),
        isExcused,
        seenCell,
      }));

  return { form, itemIndex, fillBlanks, listChanges };
};
