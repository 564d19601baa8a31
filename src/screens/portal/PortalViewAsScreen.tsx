import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudienceOptions } from '@/components/portal/AudienceField';
import { PortalList } from '@/components/portal/PortalList';
import { ChipFilter, EmptyState, Screen, SelectField } from '@/components/ui';
import { usePortalPreviewQuery } from '@/hooks/portal/usePortalQueries';
import type { ScreenProps } from '@/routes';
import type { Role } from '@/services/api/generated/types.gen';

export const PortalViewAsScreen = ({ navigation }: ScreenProps<'PortalViewAs'>) => {
  const { t } = useTranslation('portal');
  const { isSchool, roleOptions, levelOptions, homeroomOptions } = useAudienceOptions();
  const [role, setRole] = useState<Role>(isSchool ? 'student' : 'member');
  // A level, a homeroom's id, or null.
  const [group, setGroup] = useState<string | null>(null);
  const isStudent = role === 'student';
  const level = levelOptions.find(option => option.value === group)?.value;
  const homeroomId = homeroomOptions.find(option => option.value === group)?.value;
  const query = usePortalPreviewQuery(isStudent ? { role, level, homeroomId } : { role });
  const groupOptions = [
    { value: null, label: t('viewAs.noGroup') },
    ...homeroomOptions,
    ...levelOptions,
  ];

  return (
    <Screen title={t('viewAs.title')} subtitle={t('viewAs.subtitle')}>
      <PortalList
        query={query}
        onPress={item => navigation.navigate('PortalItemForm', { itemId: item.id })}
        header={
          <>
            <ChipFilter options={roleOptions} value={role} onChange={setRole} />
            {isStudent && (
              <SelectField<string | null>
                label={t('viewAs.group')}
                isLabelHidden
                options={groupOptions}
                value={group}
                onChange={setGroup}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={EyeOff}
            tone="gray"
            title={t('viewAs.emptyTitle')}
            message={t('viewAs.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
