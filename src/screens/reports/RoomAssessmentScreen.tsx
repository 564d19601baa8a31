import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssessmentFields } from '@/components/reports/AssessmentFields';
import { Button, RowGroup, Screen, ScrollContent, SwitchRow } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useRefreshAssessments } from '@/hooks/reports/useRefreshAssessments';
import { useAssessmentListQuery } from '@/hooks/reports/useReportQueries';
import type { ScreenProps } from '@/routes';
import { saveRoomAssessmentsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { AssessmentValues } from '@/services/api/generated/types.gen';
import { showToast } from '@/store/feedback';

const BLANK_VALUES: AssessmentValues = { ratings: {}, activities: {}, comment: '' };

export const RoomAssessmentScreen = ({ navigation, route }: ScreenProps<'RoomAssessment'>) => {
  const { t } = useTranslation(['reports', 'common']);
  const { orgId } = useMembership();
  const studentCount = useAssessmentListQuery(route.params).data?.students.length ?? 0;
  const [values, setValues] = useState(BLANK_VALUES);
  const [keepsExisting, setKeepsExisting] = useState(true);
  const hasValues = values !== BLANK_VALUES;
  const allowLeave = useDiscardGuard(hasValues);
  const refreshAssessments = useRefreshAssessments(route.params);
  const save = useApiMutation({
    ...saveRoomAssessmentsMutation(),
    onSuccess: async () => {
      await refreshAssessments();
      showToast({ kind: 'success', message: t('common:saved') });
      allowLeave();
      navigation.goBack();
    },
  });

  return (
    <Screen
      variant="modal"
      title={t('assessment.setAll')}
      subtitle={t('assessment.setAllHint')}
      footer={
        <Button
          fill
          label={t('assessment.applyAll', { count: studentCount })}
          isDisabled={!hasValues}
          isBusy={save.isPending}
          onPress={() =>
            save.mutate({ path: { orgId, ...route.params }, body: { ...values, keepsExisting } })
          }
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <SwitchRow
            title={t('assessment.keepExisting')}
            value={keepsExisting}
            onChange={setKeepsExisting}
          />
        </RowGroup>
        <AssessmentFields values={values} onChange={setValues} />
      </ScrollContent>
    </Screen>
  );
};
