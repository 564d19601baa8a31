import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, OptionSheet, SearchField } from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import {
  useOrganisationSettingsQuery,
  type DirectoryFilter,
} from '@/hooks/organisations/useAdministrationQueries';
import { useHomeroomListQuery } from '@/hooks/schools/useSchoolQueries';
import { formatLevelAndRoom } from '@/utils/classNames';

interface DirectoryFiltersProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
}

export const DirectoryFilters = ({ filter, onChange }: DirectoryFiltersProps) => {
  const { t } = useTranslation(['organisations', 'common', 'schools']);
  const { organisation } = useMembership();
  const roles = useOrganisationSettingsQuery().data?.assignableRoles ?? [];
  const homerooms = useHomeroomListQuery().data ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { search } = filter;
  const chosenHomeroom = homerooms.find(({ id }) => id === filter.homeroomId);

  return (
    <>
      <SearchField
        placeholder={t(`people.search.${organisation.type}`)}
        value={search}
        onChangeText={text => onChange({ ...filter, search: text })}
      />
      <ChipRow>
        <Chip
          label={t('common:all')}
          isSelected={!filter.role && !chosenHomeroom && !filter.isFormer}
          onPress={() => onChange({ search })}
        />
        {homerooms.length > 0 && (
          <Chip
            icon={ChevronDown}
            label={chosenHomeroom ? formatLevelAndRoom(chosenHomeroom) : t('schools:homeroom')}
            isSelected={!!chosenHomeroom}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {roles.map(role => (
          <Chip
            key={role}
            label={t(`common:roles.${role}`)}
            isSelected={role === filter.role}
            onPress={() => onChange({ search, role })}
          />
        ))}
        {organisation.type === 'school' && (
          <Chip
            label={t('people.former')}
            isSelected={!!filter.isFormer}
            onPress={() => onChange({ search, isFormer: true })}
          />
        )}
      </ChipRow>
      <OptionSheet
        title={t('schools:homeroom')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={homerooms.map(homeroom => ({
          value: homeroom.id,
          label: formatLevelAndRoom(homeroom),
        }))}
        value={filter.homeroomId}
        onChange={homeroomId => onChange({ search, homeroomId })}
      />
    </>
  );
};
