import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SortableList,
  Text,
} from '@/components/ui';
import { usePortalReordering, usePortalSectionDeletion } from '@/hooks/portal/usePortalManagement';
import type { ManagedPortal, PortalSectionSummary } from '@/services/api/generated/types.gen';

interface ManagedSectionListProps {
  portal: ManagedPortal;
  onRename: (section: PortalSectionSummary) => void;
}

export const ManagedSectionList = ({ portal, onRename }: ManagedSectionListProps) => {
  const { t } = useTranslation('portal');
  const { moveSection } = usePortalReordering(portal);
  const deleteSection = usePortalSectionDeletion();

  if (portal.sections.length === 0) {
    return (
      <EmptyState
        icon={Folder}
        accentIcons={[FolderPlus, LayoutGrid]}
        title={t('sections.emptyTitle')}
        message={t('sections.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SortableList
        items={portal.sections}
        getKey={section => section.id}
        getLabel={section => section.title}
        onReorder={moveSection}
        renderItem={(section, dragHandle) => (
          <RowGroup style={styles.card}>
            <ListRow
              title={section.title}
              subtitle={t('sections.itemCount', {
                count: portal.items.filter(item => item.sectionId === section.id).length,
              })}
              leading={<IconTile icon={Folder} tone="cyan" />}
              onPress={() => onRename(section)}
              actions={
                <Row gap="none">
                  <IconButton
                    icon={Trash}
                    label={t('sections.delete', { name: section.title })}
                    color="mutedText"
                    onPress={() => deleteSection(section.id)}
                  />
                  {dragHandle}
                </Row>
              }
            />
          </RowGroup>
        )}
      />
      <Text variant="secondary" align="center">
        {t('sections.hint')}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({ card: { paddingRight: 0 } });
