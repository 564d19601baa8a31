import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import type { DiscoverPost } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

interface PostHeaderProps {
  post: DiscoverPost;
  avatarSize: number;
  onShowActions: () => void;
}

export const PostHeader = ({ post, avatarSize, onShowActions }: PostHeaderProps) => {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const { author, createdAt } = post;

  return (
    <Row gap="none" style={styles.header}>
      <Touchable
        onPress={() => navigation.navigate('DiscoverProfile', { userId: author.id })}
        style={styles.author}
      >
        <Avatar person={author} size={avatarSize} />
        <Column fill gap="none">
          <Text variant="strong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {joinDetails(t(`common:roles.${author.role}`), formatDayAndTime(createdAt))}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('optionsFor', { name: author.displayName })}
        color="mutedText"
        onPress={onShowActions}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
