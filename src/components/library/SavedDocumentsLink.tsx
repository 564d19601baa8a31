import { useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';

export const SavedDocumentsLink = () => {
  const { t } = useTranslation('library');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        title={t('title')}
        subtitle={t('saved.title')}
        leading={<IconTile icon={Library} tone="amber" />}
        onPress={() => navigation.navigate('LibrarySaved')}
      />
    </RowGroup>
  );
};
