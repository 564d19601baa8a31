import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GradebookQueryScreen } from '@/components/gradebook/GradebookQueryScreen';
import { PART_TONES } from '@/components/gradebook/gradebookStyles';
import {
  Button,
  Card,
  Chip,
  Column,
  Field,
  FormTextField,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useRefreshGradebook } from '@/hooks/gradebook/useRefreshGradebook';
import type { ScreenProps } from '@/routes';
import { saveGradeWeightsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { GradePart, GradeWeights } from '@/services/api/generated/types.gen';
import { zGradePart, zGradeWeights } from '@/services/api/generated/zod.gen';
import { FULL_SCORE } from '@/utils/grades';
import { parseTypedNumber } from '@/utils/text';
import { fromNumberText } from '@/utils/validation';

const PARTS = zGradePart.options;
const PRESETS: GradeWeights[] = [
  { beforeMidterm: 20, midterm: 20, afterMidterm: 20, final: 40 },
  { beforeMidterm: 25, midterm: 20, afterMidterm: 25, final: 30 },
  { beforeMidterm: 30, midterm: 20, afterMidterm: 30, final: 20 },
];

const formSchema = z.record(zGradePart, fromNumberText(zGradeWeights.shape.final));

const formatWeights = (weights: GradeWeights) =>
  Object.fromEntries(PARTS.map(part => [part, String(weights[part])]));

type GradeWeightsFormProps = ScreenProps<'GradeWeights'> & { weights: GradeWeights };

const GradeWeightsForm = ({ navigation, route, weights }: GradeWeightsFormProps) => {
  const { t } = useTranslation(['gradebook', 'common']);
  const { orgId } = useMembership();
  const { classId } = route.params;
  const { form } = useValidatedForm(formSchema, formatWeights(weights));
  const texts = useWatch({ control: form.control });
  const getWeight = (part: GradePart) => Math.max(0, parseTypedNumber(texts[part] ?? '') || 0);
  const total = PARTS.reduce((sum, part) => sum + getWeight(part), 0);
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const refreshGradebook = useRefreshGradebook(classId);
  const save = useApiMutation({
    ...saveGradeWeightsMutation(),
    onSuccess: async () => {
      await refreshGradebook();
      allowLeave();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit(body => save.mutate({ path: { orgId, classId }, body }));

  const renderField = (part: GradePart) => (
    <Column key={part} fill>
      <FormTextField
        control={form.control}
        name={part}
        label={t(`common:gradeParts.${part}`)}
        keyboardType="number-pad"
        selectTextOnFocus
        maxLength={3}
      />
    </Column>
  );

  return (
    <Screen
      variant="modal"
      title={t('menu.weights')}
      footer={<Button fill label={t('common:save')} isBusy={save.isPending} onPress={submitForm} />}
    >
      <ScrollContent>
        <Card>
          <Text variant="header" color={total === FULL_SCORE ? 'text' : 'red'}>
            {t('weights.total', { total })}
          </Text>
          <ProgressBar
            height={12}
            label={t('weights.total', { total })}
            segments={PARTS.map(part => ({
              fraction: getWeight(part) / Math.max(total, FULL_SCORE),
              tone: PART_TONES[part],
            }))}
          />
          <Row align="flex-start">{PARTS.slice(0, 2).map(renderField)}</Row>
          <Row align="flex-start">{PARTS.slice(2).map(renderField)}</Row>
        </Card>
        <Card>
          <Field label={t('weights.presets')}>
            <Row gap="sm" wrap>
              {PRESETS.map(preset => (
                <Chip
                  key={preset.final}
                  label={`${FULL_SCORE - preset.final} : ${preset.final}`}
                  isSelected={PARTS.every(part => getWeight(part) === preset[part])}
                  onPress={() => form.reset(formatWeights(preset), { keepDefaultValues: true })}
                />
              ))}
            </Row>
          </Field>
        </Card>
        <Text variant="secondary">{t('weights.hint')}</Text>
      </ScrollContent>
    </Screen>
  );
};

export const GradeWeightsScreen = (props: ScreenProps<'GradeWeights'>) => (
  <GradebookQueryScreen variant="modal" classId={props.route.params.classId}>
    {({ weights }) => <GradeWeightsForm {...props} weights={weights} />}
  </GradebookQueryScreen>
);
