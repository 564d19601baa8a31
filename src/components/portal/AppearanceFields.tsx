import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, Icon, IconTile, PickerButton, Row, Sheet, Touchable } from '@/components/ui';
import type { TileIcon, TileTone } from '@/services/api/generated/types.gen';
import { zTileIcon, zTileTone } from '@/services/api/generated/zod.gen';
import { radii, sizes, spacing, usePalette } from '@/theme';

import { TILE_ICONS } from './tileIcons';

export const ToneField = ({
  value,
  onChange,
}: {
  value: TileTone;
  onChange: (tone: TileTone) => void;
}) => {
  const { t } = useTranslation('portal');
  const { tones } = usePalette();

  return (
    <Field label={t('form.colour')}>
      <Row role="radiogroup" gap="none" wrap style={styles.swatches}>
        {zTileTone.options.map(tone => (
          <Touchable
            key={tone}
            role="radio"
            aria-label={t(`tones.${tone}`)}
            aria-checked={tone === value}
            onPress={() => onChange(tone)}
            style={styles.swatchTarget}
          >
            <View style={[styles.swatch, { backgroundColor: tones[tone].foreground }]}>
              {tone === value && <Icon source={Check} color="onPrimary" size={18} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
};

interface IconFieldProps {
  value: TileIcon;
  tone: TileTone;
  onChange: (icon: TileIcon) => void;
}

export const IconField = ({ value, tone, onChange }: IconFieldProps) => {
  const { t } = useTranslation('portal');
  const { primary } = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  const chooseIcon = (icon: TileIcon) => {
    setIsOpen(false);
    onChange(icon);
  };

  return (
    <Field label={t('form.icon')}>
      <PickerButton
        label={t('form.icon')}
        valueText={t(`icons.${value}`)}
        icon={TILE_ICONS[value]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('form.icon')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Row role="radiogroup" gap="none" wrap>
          {zTileIcon.options.map(icon => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={t(`icons.${icon}`)}
              aria-checked={icon === value}
              onPress={() => chooseIcon(icon)}
              style={styles.iconTarget}
            >
              <View style={[styles.iconFrame, icon === value && { borderColor: primary }]}>
                <IconTile icon={TILE_ICONS[icon]} tone={tone} />
              </View>
            </Touchable>
          ))}
        </Row>
      </Sheet>
    </Field>
  );
};

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -spacing.xs },
  swatchTarget: { width: '20%', height: sizes.touchTarget, padding: spacing.xs },
  swatch: { flex: 1, borderRadius: radii.input, alignItems: 'center', justifyContent: 'center' },
  iconTarget: { width: '16.66%', alignItems: 'center', paddingVertical: spacing.xs },
  iconFrame: { padding: 2, borderWidth: 2, borderRadius: 17, borderColor: 'transparent' },
});
