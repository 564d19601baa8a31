import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { ClassLessonButton } from '@/components/meetings/ClassLessonButton';
import { BackButton, Column, Gradient, Icon, Row, Text } from '@/components/ui';
import type { ClassDetail } from '@/services/api/generated/types.gen';
import { sizes, spacing } from '@/theme';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

import { ClassMenu } from './ClassMenu';

export const ClassHeader = ({ schoolClass }: { schoolClass: ClassDetail }) => {
  const { t } = useTranslation(['classes', 'common']);
  const { name, subjectCode, termLabel, studentCount, isArchived } = schoolClass;
  const { icon, tone } = LEARNING_AREA_STYLES[schoolClass.learningArea];

  return (
    <Gradient tone={isArchived ? 'gray' : tone} style={{ paddingTop: useSafeAreaInsets().top }}>
      <View style={styles.watermark}>
        <Icon source={icon} color="onGradient" size={140} />
      </View>
      <Row justify="space-between" style={styles.toolbar}>
        <BackButton color="onGradient" />
        <ClassMenu schoolClass={schoolClass} />
      </Row>
      <Column gap="none" style={styles.titles}>
        <Text variant="secondary" color="onGradient">
          {joinDetails(subjectCode, t('common:term', { label: termLabel }))}
        </Text>
        <Text role="heading" variant="title" color="onGradient" numberOfLines={2}>
          {name}
        </Text>
        <Row gap="sm" style={styles.details}>
          <Icon source={Users} color="onGradient" size={16} />
          <Column fill>
            <Text color="onGradient">
              {joinDetails(
                formatLevelAndRoom(schoolClass),
                t('studentCount', { count: studentCount })
              )}
            </Text>
          </Column>
          {!isArchived && (
            <ClassLessonButton classId={schoolClass.id} isTeacher={schoolClass.isTeacher} />
          )}
        </Row>
      </Column>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  watermark: { position: 'absolute', right: 0, bottom: 0, opacity: 0.12 },
  toolbar: { paddingHorizontal: spacing.xs },
  titles: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  details: { minHeight: sizes.touchTarget },
});
