import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Field, Row, Text, WallClockInput } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { getErrorMessage, getRefusal } from '@/services/api/errors';
import { updateTermDatesMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { TermSummary } from '@/services/api/generated/types.gen';

export const TermDatesCard = ({ term }: { term: TermSummary }) => {
  const { t } = useTranslation(['schools', 'common']);
  const { orgId } = useMembership();
  const [startsOn, setStartsOn] = useState(term.startsOn);
  const [endsOn, setEndsOn] = useState(term.endsOn);
  const update = useApiMutation({ ...updateTermDatesMutation(), showRefusal: () => true });
  const error = getRefusal(update.error) ? getErrorMessage(update.error) : undefined;
  const isChanged = startsOn !== term.startsOn || endsOn !== term.endsOn;
  useDiscardGuard(isChanged);

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="header">{t('common:term', { label: term.label })}</Text>
        <Badge tone="green" label={t('terms.current')} />
      </Row>
      <Field label={t('terms.startsOn')}>
        <WallClockInput
          mode="date"
          label={t('terms.startsOn')}
          value={startsOn}
          onChange={setStartsOn}
        />
      </Field>
      <Field label={t('terms.endsOn')} error={error}>
        <WallClockInput
          mode="date"
          label={t('terms.endsOn')}
          value={endsOn}
          onChange={setEndsOn}
          isInvalid={!!error}
        />
      </Field>
      {isChanged && (
        <Button
          variant="solid"
          label={t('common:save')}
          isBusy={update.isPending}
          onPress={() =>
            update.mutate({ path: { orgId, termId: term.id }, body: { startsOn, endsOn } })
          }
        />
      )}
    </Card>
  );
};
