import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import type { TypedScore } from '@/hooks/gradebook/useScoreEntryForm';
import { TERM_SCORE_TARGET } from '@/hooks/gradebook/useScoreImport';
import type { ScreenProps } from '@/routes';
import type { GradebookItem } from '@/services/api/generated/types.gen';

import { openItemSource } from './RunningScoreList';

interface ScoreEntryMenuProps {
  classId: string;
  /** Undefined for the term score. */
  item: GradebookItem | undefined;
  onFillBlanks: (input: TypedScore) => void;
}

export const ScoreEntryMenu = ({ classId, item, onFillBlanks }: ScoreEntryMenuProps) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const navigation = useNavigation<ScreenProps<'ScoreEntry'>['navigation']>();
  const [isOpen, setIsOpen] = useState(false);

  const listItemActions = (shownItem: GradebookItem): SheetAction[] => [
    {
      label: t('entry.fillFull'),
      icon: CheckCheck,
      onPress: () => onFillBlanks({ text: String(shownItem.maxScore), isExcused: false }),
    },
    {
      label: t('entry.fillZero'),
      icon: CircleX,
      onPress: () => onFillBlanks({ text: '0', isExcused: false }),
    },
    {
      label: t('entry.excuseBlanks'),
      icon: CircleSlash,
      onPress: () => onFillBlanks({ text: '', isExcused: true }),
    },
    shownItem.kind === 'column'
      ? {
          label: t('column.edit'),
          icon: Pencil,
          onPress: () => navigation.replace('ScoreColumnForm', { classId, columnId: shownItem.id }),
        }
      : {
          label: shownItem.kind === 'exam' ? t('entry.openExam') : t('entry.openAssignment'),
          icon: ExternalLink,
          onPress: () => openItemSource(shownItem),
        },
  ];
  const importAction = {
    label: t('menu.import'),
    description: t('menu.importHint'),
    icon: ClipboardPaste,
    onPress: () =>
      navigation.replace('ScoreImport', { classId, target: item?.id ?? TERM_SCORE_TARGET }),
  };

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common:more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={item?.title ?? t('termScore')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[importAction, ...(item ? listItemActions(item) : [])]}
      />
    </>
  );
};
