import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  ChoiceRow,
  Column,
  Field,
  PickerButton,
  QueryView,
  RowSkeleton,
  SearchField,
  Sheet,
  Text,
  type FieldProps,
} from '@/components/ui';
import { useMemberListQuery } from '@/hooks/organisations/useMemberQueries';
import type { Person, Role } from '@/services/api/generated/types.gen';
import { formatMemberDetails } from '@/utils/members';

interface MemberFieldProps extends FieldProps {
  value: Person | null;
  onChange: (person: Person) => void;
  roles?: Role[];
  placeholder?: string;
}

/** A form field that picks one member in a searchable sheet. */
export const MemberField = ({
  value,
  onChange,
  roles,
  placeholder,
  ...fieldProps
}: MemberFieldProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const query = useMemberListQuery(search, roles);

  const pickPerson = (person: Person) => {
    setIsOpen(false);
    onChange(person);
  };

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={value?.displayName}
        placeholder={placeholder}
        isInvalid={!!fieldProps.error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={fieldProps.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SearchField placeholder={t('searchPeople')} value={search} onChangeText={setSearch} />
        <QueryView query={query} skeleton={<RowSkeleton rowCount={3} />}>
          {() => (
            <Column gap="none">
              {query.items.map(member => (
                <ChoiceRow
                  key={member.id}
                  role="radio"
                  title={member.displayName}
                  subtitle={formatMemberDetails(member)}
                  leading={<Avatar person={member} />}
                  isChecked={member.id === value?.id}
                  onPress={() => pickPerson(member)}
                />
              ))}
              {query.items.length === 0 && (
                <Text color="mutedText" align="center">
                  {t('noResults')}
                </Text>
              )}
              {query.hasNextPage && (
                <Button
                  variant="link"
                  label={t('more')}
                  isBusy={query.isFetchingNextPage}
                  onPress={query.fetchNextPage}
                />
              )}
            </Column>
          )}
        </QueryView>
      </Sheet>
    </Field>
  );
};
