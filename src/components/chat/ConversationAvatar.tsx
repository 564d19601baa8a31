import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Avatar, getNameTone, IconTile } from '@/components/ui';
import type { ConversationSummary } from '@/services/api/generated/types.gen';
import { useIsPartnerOnline } from '@/store/presence';
import { createStylesHook, radii } from '@/theme';

const DOT_SIZE = 15;

interface ConversationAvatarProps {
  conversation: ConversationSummary;
  size: number;
}

export const ConversationAvatar = ({ conversation, size }: ConversationAvatarProps) => {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { partner, learningArea, name } = conversation;
  const isOnline = useIsPartnerOnline(partner);
  // Centres the dot on the avatar's edge.
  const dotInset = (size * (1 - Math.SQRT1_2) - DOT_SIZE) / 2;

  if (learningArea) return <IconTile {...LEARNING_AREA_STYLES[learningArea]} size={size} />;
  if (!partner) return <IconTile icon={Users} tone={getNameTone(name)} size={size} />;
  return (
    <View>
      <Avatar person={partner} size={size} />
      {isOnline && (
        <View
          role="img"
          aria-label={t('online')}
          style={[styles.onlineDot, { right: dotInset, bottom: dotInset }]}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  onlineDot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: palette.surface,
    backgroundColor: palette.tones.green.foreground,
  },
}));
