import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMembership } from '@/hooks/app/useMembership';
import { addLessonBookmark, removeLessonBookmark } from '@/services/api/generated/sdk.gen';
import type { LessonDetail } from '@/services/api/generated/types.gen';
import { playLightHaptic } from '@/utils/haptics';

import { ReadingSizeButton } from './ReadingSizeButton';

const BookmarkButton = ({ lesson }: { lesson: LessonDetail }) => {
  const { t } = useTranslation('content');
  const path = { orgId: useMembership().orgId, itemId: lesson.id };
  const bookmark = useApiMutation({
    mutationFn: async (shouldBookmark: boolean) => {
      await (shouldBookmark ? addLessonBookmark({ path }) : removeLessonBookmark({ path }));
    },
    onMutate: playLightHaptic,
  });
  const isBookmarked =
    bookmark.isPending || bookmark.isSuccess ? bookmark.variables : lesson.isBookmarked;

  return (
    <IconButton
      icon={isBookmarked ? BookmarkCheck : Bookmark}
      label={isBookmarked ? t('removeBookmark') : t('addBookmark')}
      color={isBookmarked ? 'primary' : 'text'}
      onPress={() => bookmark.mutate(!isBookmarked)}
    />
  );
};

export const LessonHeaderActions = ({ lesson }: { lesson: LessonDetail }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Offline, a bookmark cannot be changed, and a download's `isBookmarked` may be stale.
  const canBookmark = useIsOnline() && (lesson.isAvailable || lesson.isBookmarked);

  return (
    <>
      {lesson.kind === 'article' && lesson.content && <ReadingSizeButton />}
      {canBookmark && <BookmarkButton lesson={lesson} />}
      {lesson.allowedActions.includes('edit') && (
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => navigation.navigate('ContentItemEditor', { itemId: lesson.id })}
        />
      )}
    </>
  );
};
