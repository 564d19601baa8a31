import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import type { WorkspaceItem } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

import { ContentStatusBadge } from './ContentStatusBadge';
import { LessonThumbnail } from './LessonThumbnail';

export const WorkspaceItemSummary = ({ item }: { item: WorkspaceItem }) => {
  const { t } = useTranslation(['content', 'common']);
  const facts = [t(`kinds.${item.kind}`), t(`common:levels.${item.level}`), item.subject];

  return (
    <Row fill>
      <LessonThumbnail lesson={item} />
      <Column fill gap="none" align="flex-start">
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="secondary" numberOfLines={1} style={styles.facts}>
          {joinDetails(...facts)}
        </Text>
        <ContentStatusBadge status={item.status} />
      </Column>
    </Row>
  );
};

export const WorkspaceCard = ({ children }: { children: ReactNode }) => (
  <Card style={styles.card}>
    <Row gap="none">{children}</Row>
  </Card>
);

interface WorkspaceItemCardProps {
  item: WorkspaceItem;
  onPress: () => void;
  onOpenMenu: () => void;
}

export const WorkspaceItemCard = ({ item, onPress, onOpenMenu }: WorkspaceItemCardProps) => {
  const { t } = useTranslation('content');

  return (
    <WorkspaceCard>
      <Touchable onPress={onPress} style={styles.summary}>
        <WorkspaceItemSummary item={item} />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('workspace.itemMenu', { title: item.title })}
        color="mutedText"
        onPress={onOpenMenu}
      />
    </WorkspaceCard>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingLeft: 10, paddingRight: 0 },
  summary: { flex: 1, flexDirection: 'row' },
  facts: { marginBottom: 2, maxWidth: '100%' },
});
