import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurriculumOptions } from '@/components/curriculum/useCurriculumOptions';
import { Button, Chip, Field, PickerButton, Row, Sheet, type Option } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { EVERYONE } from '@/hooks/portal/usePortalItemForm';
import { useHomeroomListQuery } from '@/hooks/schools/useSchoolQueries';
import type { PortalAudience, Role } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';
import { toggleItem } from '@/utils/collections';

const ROLES_BY_ORGANISATION_TYPE: Record<'school' | 'work', Role[]> = {
  school: ['student', 'teacher', 'editor', 'manager', 'member', 'admin'],
  work: ['member', 'manager', 'editor', 'admin'],
};

export const useAudienceOptions = () => {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const homerooms = useHomeroomListQuery().data ?? [];

  return {
    isSchool: organisation.type === 'school',
    roleOptions: ROLES_BY_ORGANISATION_TYPE[organisation.type].map(role => ({
      value: role,
      label: t(`roles.${role}`),
    })),
    levelOptions: useCurriculumOptions().levelOptions,
    homeroomOptions: homerooms.map(homeroom => ({
      value: homeroom.id,
      label: formatLevelAndRoom(homeroom),
    })),
  };
};

/** Returns a function that lists an audience in words, or gives "" for everyone. */
export const useAudienceFormatter = () => {
  const { t } = useTranslation(['portal', 'common']);
  const { homeroomOptions } = useAudienceOptions();

  return function formatAudience({ roles, levels, homeroomIds }: PortalAudience) {
    const hasGroups = levels.length + homeroomIds.length > 0;
    const homeroomLabels = homeroomIds.map(
      id => homeroomOptions.find(option => option.value === id)?.label ?? t('audience.pastHomeroom')
    );
    return [
      ...roles
        .filter(role => role !== 'student' || !hasGroups)
        .map(role => t(`common:roles.${role}`)),
      ...levels.map(level => t(`common:levels.${level}`)),
      ...new Set(homeroomLabels),
    ].join(', ');
  };
};

interface ChipGroupProps<Value> {
  label: string;
  hint?: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

const ChipGroup = <Value extends string>({
  options,
  values,
  onChange,
  ...fieldProps
}: ChipGroupProps<Value>) => (
  <Field {...fieldProps}>
    <Row gap="sm" wrap>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleItem(values, value))}
        />
      ))}
    </Row>
  </Field>
);

interface AudienceFieldProps {
  value: PortalAudience;
  onChange: (audience: PortalAudience) => void;
  error?: string;
}

export const AudienceField = ({ value, onChange, error }: AudienceFieldProps) => {
  const { t } = useTranslation(['portal', 'common']);
  const { isSchool, roleOptions, levelOptions, homeroomOptions } = useAudienceOptions();
  const summary = useAudienceFormatter()(value);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <Field label={t('audience.label')} error={error}>
      <PickerButton
        label={t('audience.label')}
        valueText={summary || t('audience.everyone')}
        icon={Users}
        isInvalid={!!error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('audience.label')} isOpen={isOpen} onClose={closeSheet}>
        <Row>
          <Chip
            icon={Users}
            label={t('audience.everyone')}
            isSelected={!summary}
            onPress={() => onChange(EVERYONE)}
          />
        </Row>
        <ChipGroup
          label={t('audience.roles')}
          options={roleOptions}
          values={value.roles}
          onChange={roles => onChange({ ...value, roles })}
        />
        {isSchool && (
          <ChipGroup
            label={t('audience.levels')}
            hint={t('audience.groupHint')}
            options={levelOptions}
            values={value.levels}
            onChange={levels => onChange({ ...value, levels })}
          />
        )}
        {homeroomOptions.length > 0 && (
          <ChipGroup
            label={t('audience.homerooms')}
            options={homeroomOptions}
            values={value.homeroomIds}
            onChange={homeroomIds => onChange({ ...value, homeroomIds })}
          />
        )}
        <Button variant="solid" label={t('common:done')} onPress={closeSheet} />
      </Sheet>
    </Field>
  );
};
