import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, Sheet, Tabs, Text } from '@/components/ui';
import type { RolloverHomeroom, RolloverOutcome } from '@/services/api/generated/types.gen';
import { zRolloverOutcome } from '@/services/api/generated/zod.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

import { HomeroomTile } from './LabelTile';

/** The admin's choices, by user id. */
export type RolloverChoices = Record<string, RolloverOutcome>;

export const listOutcomes = (homeroom: RolloverHomeroom, choices: RolloverChoices) =>
  homeroom.students.map(({ id }) => choices[id] ?? homeroom.defaultOutcome);

interface RolloverHomeroomRowProps {
  homeroom: RolloverHomeroom;
  choices: RolloverChoices;
  onChoose: (choices: RolloverChoices) => void;
}

export const RolloverHomeroomRow = ({ homeroom, choices, onChoose }: RolloverHomeroomRowProps) => {
  const { t } = useTranslation('schools');
  const [isOpen, setIsOpen] = useState(false);
  const { students, nextLevel, roomNumber, defaultOutcome } = homeroom;
  const outcomes = listOutcomes(homeroom, choices);
  const countOutcome = (outcome: RolloverOutcome) =>
    outcomes.filter(other => other === outcome).length;
  const options = zRolloverOutcome.options
    .filter(outcome => outcome !== 'promote' || nextLevel)
    .map(value => ({ value, label: t(`rollover.outcomes.${value}`) }));
  const summary = joinDetails(
    ...options.map(
      ({ value, label }) =>
        countOutcome(value) > 0 && t('rollover.outcomeTotal', { label, total: countOutcome(value) })
    )
  );
  const title =
    nextLevel && outcomes.includes('promote')
      ? t('rollover.movesTo', { name: formatLevelAndRoom({ level: nextLevel, roomNumber }) })
      : t(`rollover.outcomes.${outcomes.includes('graduate') ? 'graduate' : 'repeat'}`);

  const chooseForAll = (outcome: RolloverOutcome | undefined) =>
    outcome && onChoose(Object.fromEntries(students.map(({ id }) => [id, outcome])));

  return (
    <>
      <ListRow
        title={title}
        subtitle={summary}
        leading={<HomeroomTile homeroom={homeroom} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={formatLevelAndRoom(homeroom)} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column gap="xs">
          <Text variant="strong" color="primary">
            {t('rollover.wholeHomeroom')}
          </Text>
          <Tabs
            variant="segmented"
            options={options}
            value={new Set(outcomes).size === 1 ? outcomes[0] : undefined}
            onChange={chooseForAll}
          />
        </Column>
        {students.map(({ id, displayName, rollNumber }) => (
          <Column key={id} role="group" aria-label={displayName} gap="xs">
            <Text variant="label">
              {rollNumber ? `${rollNumber}. ${displayName}` : displayName}
            </Text>
            <Tabs
              variant="segmented"
              options={options}
              value={choices[id] ?? defaultOutcome}
              onChange={outcome => onChoose({ [id]: outcome })}
            />
          </Column>
        ))}
      </Sheet>
    </>
  );
};
