import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, IconButton, ListRow, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useSavedCommentsQuery } from '@/hooks/assignments/useAssignmentQueries';
import {
  createSavedCommentMutation,
  deleteSavedCommentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { zSavedCommentCreate } from '@/services/api/generated/zod.gen';

const COMMON_PHRASE_KEYS = ['good', 'showWorking', 'checkAgain', 'unclearPhoto'] as const;

interface SavedCommentsProps {
  comment: string;
  onChange: (comment: string) => void;
}

/** The teacher's own phrases, then a few common ones. A tap adds one to `comment`. */
export const SavedComments = ({ comment, onChange }: SavedCommentsProps) => {
  const { t } = useTranslation(['assignments', 'common']);
  const { orgId } = useMembership();
  const savedComments = useSavedCommentsQuery().data ?? [];
  const creation = useApiMutation(createSavedCommentMutation());
  const deletion = useApiMutation(deleteSavedCommentMutation());
  const [isEditing, setIsEditing] = useState(false);
  const phrases = new Set([
    ...savedComments.map(saved => saved.text),
    ...COMMON_PHRASE_KEYS.map(key => t(`savedComments.common.${key}`)),
  ]);
  const text = comment.trim();
  const canSave = zSavedCommentCreate.safeParse({ text }).success && !phrases.has(text);

  return (
    <>
      <ChipRow>
        {[...phrases].map(phrase => (
          <Chip key={phrase} label={phrase} onPress={() => onChange(`${text} ${phrase}`.trim())} />
        ))}
        {savedComments.length > 0 && (
          <Chip icon={Pencil} label={t('common:edit')} onPress={() => setIsEditing(true)} />
        )}
      </ChipRow>
      {canSave && (
        <Column align="flex-start">
          <Chip
            icon={BookmarkPlus}
            label={t('savedComments.save')}
            onPress={() => creation.mutate({ path: { orgId }, body: { text } })}
          />
        </Column>
      )}
      <Sheet
        title={t('savedComments.title')}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      >
        <Column gap="none">
          {savedComments.map(saved => (
            <ListRow
              key={saved.id}
              title={saved.text}
              actions={
                <IconButton
                  icon={Trash}
                  label={t('savedComments.delete', { text: saved.text })}
                  color="red"
                  onPress={() => deletion.mutate({ path: { orgId, commentId: saved.id } })}
                />
              }
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
};
