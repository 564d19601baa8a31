import Archive from 'lucide-react-native/icons/archive';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountSummary } from '@/components/schools/CountSummary';
import {
  listOutcomes,
  RolloverHomeroomRow,
  type RolloverChoices,
} from '@/components/schools/RolloverHomeroomRow';
import {
  Banner,
  Button,
  Column,
  Gradient,
  Icon,
  QueryScreen,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useRolloverPreviewQuery } from '@/hooks/schools/useSchoolQueries';
import type { ScreenProps } from '@/routes';
import { startNextTermMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { RolloverPreview } from '@/services/api/generated/types.gen';
import { zRolloverOutcome } from '@/services/api/generated/zod.gen';
import { askConfirmation, showToast } from '@/store/feedback';
import { radii, spacing } from '@/theme';

const OUTCOME_TONES = { promote: 'green', repeat: 'amber', graduate: 'purple' } as const;

const TermLabel = ({ caption, label }: { caption: string; label: string }) => (
  <Column fill align="center" gap="none">
    <Text variant="secondary" color="onGradient">
      {caption}
    </Text>
    <Text variant="title" color="onGradient">
      {label}
    </Text>
  </Column>
);

const RolloverPlan = ({ preview, onDone }: { preview: RolloverPreview; onDone: () => void }) => {
  const { t } = useTranslation('schools');
  const { orgId } = useMembership();
  const { formatDate } = useDateFormatter();
  const { currentTerm, nextTermLabel: label, homerooms } = preview;
  const [choices, setChoices] = useState<RolloverChoices>({});
  const outcomes = homerooms.flatMap(homeroom => listOutcomes(homeroom, choices));
  const allowLeave = useDiscardGuard(Object.keys(choices).length > 0);
  const rollover = useApiMutation({
    ...startNextTermMutation(),
    onSuccess: () => {
      showToast({ message: t('rollover.done', { label }) });
      allowLeave();
      onDone();
    },
  });

  const describeEffects = () => {
    const { classCount } = preview;
    const graduateCount = outcomes.filter(outcome => outcome === 'graduate').length;
    return [
      classCount > 0 && t('rollover.effects.classes', { count: classCount }),
      outcomes.length > graduateCount && t('rollover.effects.moves'),
      graduateCount > 0 && t('rollover.effects.graduates', { count: graduateCount }),
      t('rollover.effects.final', { label: currentTerm.label }),
    ]
      .filter(Boolean)
      .map(effect => `• ${effect}`)
      .join('\n');
  };

  const startTerm = async () => {
    const isConfirmed = await askConfirmation({
      title: t('rollover.confirmTitle', { label }),
      message: describeEffects(),
      confirmLabel: t('rollover.confirm'),
      isDestructive: true,
    });
    const body = { currentTermId: currentTerm.id, outcomes: choices };
    if (isConfirmed) rollover.mutate({ path: { orgId }, body });
  };

  return (
    <Screen
      title={t('rollover.title')}
      footer={
        <Button
          fill
          label={t('rollover.start', { label })}
          isBusy={rollover.isPending}
          onPress={startTerm}
        />
      }
    >
      <ScrollContent>
        <Gradient hasRings style={styles.terms}>
          <Row>
            <TermLabel caption={t('terms.current')} label={currentTerm.label} />
            <Icon source={ArrowRight} color="onGradient" size={24} />
            <TermLabel
              caption={t(preview.isNewYear ? 'rollover.newYear' : 'rollover.nextTerm')}
              label={label}
            />
          </Row>
        </Gradient>
        {!preview.hasTermEnded && (
          <Banner
            tone="amber"
            icon={TriangleAlert}
            title={t('rollover.notEnded', { date: formatDate(currentTerm.endsOn) })}
          />
        )}
        {preview.classCount > 0 && (
          <Banner
            tone="blue"
            icon={Archive}
            title={t('rollover.archive', { count: preview.classCount })}
            message={t('rollover.archiveMessage')}
          />
        )}
        {!preview.isNewYear && <Text color="mutedText">{t('rollover.sameHomerooms')}</Text>}
        {homerooms.length > 0 && (
          <>
            <CountSummary
              counts={zRolloverOutcome.options.map(outcome => ({
                label: t(`rollover.outcomes.${outcome}`),
                count: outcomes.filter(other => other === outcome).length,
                tone: OUTCOME_TONES[outcome],
              }))}
            />
            <RowGroup>
              {homerooms.map(homeroom => (
                <RolloverHomeroomRow
                  key={homeroom.id}
                  homeroom={homeroom}
                  choices={choices}
                  onChoose={changed => setChoices({ ...choices, ...changed })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

export const RolloverScreen = ({ navigation }: ScreenProps<'Rollover'>) => {
  const { t } = useTranslation('schools');
  const query = useRolloverPreviewQuery();

  return (
    <QueryScreen query={query} title={t('rollover.title')}>
      {preview => (
        <RolloverPlan key={preview.currentTerm.id} preview={preview} onDone={navigation.goBack} />
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  terms: { padding: spacing.gutter, borderRadius: radii.card },
});
