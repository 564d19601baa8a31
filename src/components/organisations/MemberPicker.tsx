import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ChoiceRow, EmptyState, PaginatedList, SearchField } from '@/components/ui';
import { useMemberListQuery } from '@/hooks/organisations/useMemberQueries';
import type { Member, Role } from '@/services/api/generated/types.gen';
import { formatMemberDetails } from '@/utils/members';

interface MemberPickerProps {
  selectedIds: readonly string[];
  onToggle: (member: Member) => void;
  roles?: Role[];
  /** Shown as ticked and disabled, such as the people who are already in a class. */
  lockedIds?: readonly string[];
  isSingleChoice?: boolean;
  header?: ReactNode;
  /** Shown when the organisation has nobody to pick. */
  emptyState?: ReactElement;
}

/** A searchable list of the organisation's members that fills a screen's body. */
export const MemberPicker = (props: MemberPickerProps) => {
  const {
    selectedIds,
    onToggle,
    roles,
    lockedIds = [],
    isSingleChoice,
    header,
    emptyState,
  } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useMemberListQuery(search, roles);
  const noMatchState = <EmptyState icon={SearchX} tone="gray" title={t('noResults')} />;

  return (
    <PaginatedList
      query={query}
      isGrouped
      getKey={member => member.id}
      header={
        <>
          {header}
          <SearchField placeholder={t('searchPeople')} value={search} onChangeText={setSearch} />
        </>
      }
      emptyState={(!search && emptyState) || noMatchState}
      renderItem={member => (
        <ChoiceRow
          role={isSingleChoice ? 'radio' : 'checkbox'}
          title={member.displayName}
          subtitle={formatMemberDetails(member)}
          leading={<Avatar person={member} />}
          isChecked={selectedIds.includes(member.id) || lockedIds.includes(member.id)}
          isDisabled={lockedIds.includes(member.id)}
          onPress={() => onToggle(member)}
        />
      )}
    />
  );
};
