import { FixedColumnGrid, useGridWidths } from '@/components/ui';
import type { Gradebook } from '@/services/api/generated/types.gen';

import { GradebookGridHeader } from './GradebookGridHeader';
import { GradebookGridRow } from './GradebookGridRow';

interface GradebookGridProps {
  classId: string;
  gradebook: Gradebook;
  onRefresh: () => Promise<unknown>;
}

/** Students by items. */
export const GradebookGrid = ({ classId, gradebook, onRefresh }: GradebookGridProps) => {
  const { items, rows } = gradebook;

  return (
    <FixedColumnGrid
      rows={rows}
      scrollingWidth={(items.length + 1) * useGridWidths().cellWidth}
      getKey={row => row.student.id}
      renderHeader={scrollX => (
        <GradebookGridHeader classId={classId} gradebook={gradebook} scrollX={scrollX} />
      )}
      renderRow={(row, scrollX) => (
        <GradebookGridRow classId={classId} items={items} row={row} scrollX={scrollX} />
      )}
      onRefresh={onRefresh}
    />
  );
};
