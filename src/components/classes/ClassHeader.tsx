import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { BackButton, Column, Gradient, Icon, Row, Text } from '@/components/ui';
import type { ClassDetail } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

export const ClassHeader = ({ schoolClass }: { schoolClass: ClassDetail }) => {
  const { t } = useTranslation(['classes', 'common']);
  const { name, level, subjectCode, termLabel, studentCount } = schoolClass;
  const { icon, tone } = LEARNING_AREA_STYLES[schoolClass.learningArea];

  return (
    <Gradient tone={tone} style={{ paddingTop: useSafeAreaInsets().top, paddingLeft: spacing.xs }}>
      <View style={styles.watermark}>
        <Icon source={icon} color="onGradient" size={140} />
      </View>
      <BackButton color="onGradient" />
      <Column gap="xs" style={styles.titles}>
        <Text variant="secondary" color="onGradient">
          {joinDetails(subjectCode, t('common:term', { label: termLabel }))}
        </Text>
        <Text role="heading" variant="title" color="onGradient" numberOfLines={2}>
          {name}
        </Text>
        <Row gap="sm">
          <Icon source={Users} color="onGradient" size={16} />
          <Text color="onGradient">
            {joinDetails(t(`common:levels.${level}`), t('studentCount', { count: studentCount }))}
          </Text>
        </Row>
      </Column>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  watermark: { position: 'absolute', right: 0, bottom: 0, opacity: 0.12 },
  titles: { paddingHorizontal: spacing.gap, paddingBottom: spacing.gutter },
});
