import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { Badge, Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import type { ClassSummary } from '@/services/api/generated/types.gen';
import { radii, spacing } from '@/theme';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

export const ClassCard = ({ schoolClass }: { schoolClass: ClassSummary }) => {
  const { t } = useTranslation(['classes', 'common']);
  const navigation = useNavigation();
  const { id, name, subjectCode, termLabel, studentCount, isArchived } = schoolClass;
  const { icon, tone } = LEARNING_AREA_STYLES[schoolClass.learningArea];

  return (
    <Touchable onPress={() => navigation.navigate('ClassDetail', { classId: id })}>
      <Gradient tone={isArchived ? 'gray' : tone} style={styles.card}>
        <View style={styles.watermark}>
          <Icon source={icon} color="onGradient" size={104} />
        </View>
        <Text variant="header" color="onGradient" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="onGradient">
          {joinDetails(subjectCode, t('common:term', { label: termLabel }))}
        </Text>
        <Row gap="sm" wrap style={styles.badges}>
          <Badge tone="onGradient" label={formatLevelAndRoom(schoolClass)} />
          <Badge
            tone="onGradient"
            icon={Users}
            label={t('studentCount', { count: studentCount })}
          />
        </Row>
      </Gradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.card },
  watermark: { position: 'absolute', right: spacing.sm, bottom: -spacing.sm, opacity: 0.16 },
  badges: { marginTop: spacing.gap },
});
