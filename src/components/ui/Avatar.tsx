import { StyleSheet, View } from 'react-native';

import { fixedColors, usePalette, type Tone } from '@/theme';
import { getInitial } from '@/utils/text';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['blue', 'green', 'pink', 'purple', 'amber', 'indigo', 'cyan'];

export const getNameTone = (name: string) => {
  const sum = [...name].reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'gray';
};

interface AvatarProps {
  person: { displayName: string; photoUrl?: string | null };
  size?: number;
  isOnGradient?: boolean;
}

export const Avatar = ({ person, size = 44, isOnGradient }: AvatarProps) => {
  const { tones } = usePalette();
  const tone = getNameTone(person.displayName);
  const backgroundColor = isOnGradient ? fixedColors.gradientOverlay : tones[tone].tint;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="header"
        color={isOnGradient ? 'onGradient' : tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.62 }}
      >
        {getInitial(person.displayName)}
      </Text>
      {!!person.photoUrl && <RemoteImage url={person.photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { borderRadius: 999, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
