import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, Column, Field, PickerButton, SearchField, Sheet, Text } from '@/components/ui';

const MAX_MATCH_COUNT = 6;

interface TimeZoneFieldProps {
  timeZones: string[];
  value: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

export const formatTimeZone = (timeZone: string) => timeZone.replace(/_/g, ' ');

export const TimeZoneField = ({ timeZones, value, onChange, error }: TimeZoneFieldProps) => {
  const { t } = useTranslation(['organisations', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const label = t('settings.timeZone');
  const searchText = search.trim().toLowerCase();
  const matches = searchText
    ? timeZones.filter(timeZone => formatTimeZone(timeZone).toLowerCase().includes(searchText))
    : [value];

  return (
    <Field label={label} hint={t('settings.timeZoneHint')} error={error}>
      <PickerButton
        label={label}
        valueText={formatTimeZone(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SearchField
          placeholder={t('settings.searchCity')}
          value={search}
          onChangeText={setSearch}
        />
        <Column gap="none">
          {matches.slice(0, MAX_MATCH_COUNT).map(timeZone => (
            <ChoiceRow
              key={timeZone}
              role="radio"
              title={formatTimeZone(timeZone)}
              isChecked={timeZone === value}
              onPress={() => {
                setIsOpen(false);
                onChange(timeZone);
              }}
            />
          ))}
          {matches.length === 0 && <Text color="mutedText">{t('common:noResults')}</Text>}
        </Column>
      </Sheet>
    </Field>
  );
};
