import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResponseList } from '@/components/forms/ResponseList';
import {
  Button,
  EmptyState,
  FloatingButton,
  IconTile,
  ListRow,
  PaginatedList,
  RowGroup,
  Screen,
  Tabs,
} from '@/components/ui';
import { useMembership } from '@/hooks/app/useMembership';
import { useFormTemplateListQuery } from '@/hooks/formTemplates/useFormQueries';
import type { ScreenProps } from '@/routes';
import { getGivenName, joinDetails } from '@/utils/text';

const TABS = ['forms', 'mine'] as const;

export const FormListScreen = ({ navigation }: ScreenProps<'FormList'>) => {
  const { t } = useTranslation('forms');
  const canCreate = useMembership().hasPermission('createForms');
  const [tab, setTab] = useState<(typeof TABS)[number]>('forms');
  const query = useFormTemplateListQuery();
  const createAction = {
    label: t('create'),
    icon: Plus,
    onPress: () => navigation.navigate('FormBuilder'),
  };

  return (
    <Screen
      title={t('title')}
      floatingAction={
        canCreate &&
        tab === 'forms' &&
        query.items.length > 0 && <FloatingButton {...createAction} />
      }
    >
      <Tabs
        variant="underlined"
        options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'mine' ? (
        <ResponseList />
      ) : (
        <PaginatedList
          query={query}
          getKey={template => template.id}
          emptyState={
            <EmptyState
              icon={ClipboardPen}
              accentIcons={[Signature, BadgeCheck]}
              tone="green"
              title={t('empty.title')}
              message={t(canCreate ? 'empty.creator' : 'empty.member')}
              action={canCreate && createAction}
            />
          }
          renderItem={({ id: templateId, title, fields, recipientName, areResponsesVisible }) => (
            <RowGroup>
              <ListRow
                title={title}
                subtitle={joinDetails(
                  t('questionCount', { count: fields.length }),
                  t('goesTo', { name: getGivenName(recipientName) })
                )}
                leading={
                  fields.some(field => field.type === 'signature') ? (
                    <IconTile icon={Signature} tone="pink" />
                  ) : (
                    <IconTile icon={ClipboardPen} tone="green" />
                  )
                }
                onPress={() => navigation.navigate('FormFill', { templateId })}
                actions={
                  areResponsesVisible && (
                    <Button
                      variant="secondary"
                      isCompact
                      label={t('manage')}
                      accessibilityLabel={`${t('manage')}: ${title}`}
                      onPress={() => navigation.navigate('FormResponses', { templateId })}
                    />
                  )
                }
              />
            </RowGroup>
          )}
        />
      )}
    </Screen>
  );
};
