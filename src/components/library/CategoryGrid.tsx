import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TILE_ICONS } from '@/components/portal/tileIcons';
import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import type { LibraryCategorySummary } from '@/services/api/generated/types.gen';

export const CategoryIcon = ({
  category,
  size,
}: {
  category: Pick<LibraryCategorySummary, 'icon' | 'tone'>;
  size?: number;
}) => <IconTile icon={TILE_ICONS[category.icon]} tone={category.tone} size={size} />;

export const toCategoryOption = (category: LibraryCategorySummary) => ({
  value: category.id,
  label: category.name,
  leading: <CategoryIcon category={category} size={32} />,
});

export const CategoryGrid = ({ categories }: { categories: LibraryCategorySummary[] }) => {
  const { t } = useTranslation('library');
  const navigation = useNavigation();

  return (
    <Row wrap align="stretch">
      {categories.map(category => (
        <Card
          key={category.id}
          onPress={() => navigation.navigate('LibraryCategory', { categoryId: category.id })}
          style={styles.card}
        >
          <CategoryIcon category={category} size={40} />
          <Column gap="none">
            <Text variant="strong" numberOfLines={2}>
              {category.name}
            </Text>
            <Text variant="secondary">{t('documentCount', { count: category.documentCount })}</Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ card: { flexBasis: '40%', flexGrow: 1, gap: 8 } });
