import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkStatusBadge } from '@/components/assignments/WorkStatusBadge';
import { CLASSWORK_STYLES } from '@/components/classes/classworkStyles';
import { useClassworkTimeFormatter } from '@/components/classes/useClassworkTimeFormatter';
import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import {
  ChipRow,
  EmptyState,
  IconTile,
  ListRow,
  PaginatedList,
  Screen,
  Tabs,
} from '@/components/ui';
import { useToDoQuery } from '@/hooks/assignments/useAssignmentQueries';
import type { ToDoItem, ToDoSection } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import { formatClassName } from '@/utils/classNames';
import { getClassworkPath } from '@/utils/classwork';

const FILTER_SECTIONS = ['missing', 'today', 'thisWeek', 'done'] as const;

const ToDoRow = ({ item }: { item: ToDoItem }) => {
  const formatClassworkTime = useClassworkTimeFormatter();
  const { kind, standing, maxScore } = item;

  return (
    <ListRow
      title={item.title}
      subtitle={`${formatClassworkTime(item)}\n${formatClassName(item)}`}
      leading={
        <IconTile
          icon={CLASSWORK_STYLES[kind].icon}
          tone={LEARNING_AREA_STYLES[item.learningArea].tone}
        />
      }
      trailing={
        standing.status === 'assigned' ? undefined : (
          <WorkStatusBadge {...standing} kind={kind} maxScore={maxScore} />
        )
      }
      onPress={() => openPath(getClassworkPath(item))}
    />
  );
};

export const ToDoScreen = () => {
  const { t } = useTranslation('assignments');
  const [section, setSection] = useState<ToDoSection>();
  const query = useToDoQuery(section);
  const options = [
    { value: undefined, label: t('toDo.open') },
    ...FILTER_SECTIONS.map(value => ({ value, label: t(`toDo.sections.${value}`) })),
  ];

  return (
    <Screen title={t('toDo.title')}>
      <PaginatedList
        query={query}
        isGrouped
        getKey={item => item.id}
        getSectionTitle={section ? undefined : item => t(`toDo.sections.${item.section}`)}
        header={
          // Five chips overflow a small phone. The row scrolls only with large text.
          <ChipRow>
            <View style={styles.filter}>
              <Tabs variant="segmented" options={options} value={section} onChange={setSection} />
            </View>
          </ChipRow>
        }
        emptyState={
          <EmptyState
            icon={ListChecks}
            accentIcons={[Sun, CircleCheck]}
            tone="green"
            title={section === 'done' ? t('toDo.nothingDone') : t('toDo.empty')}
            message={t('toDo.subtitle')}
          />
        }
        renderItem={item => <ToDoRow item={item} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ filter: { flexGrow: 1 } });
