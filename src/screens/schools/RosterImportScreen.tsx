import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterPreviewStep } from '@/components/schools/RosterPreviewStep';
import { RosterSourceStep } from '@/components/schools/RosterSourceStep';
import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useRosterImport } from '@/hooks/schools/useRosterImport';
import type { ScreenProps } from '@/routes';

export const RosterImportScreen = ({ navigation, route }: ScreenProps<'RosterImport'>) => {
  const { t } = useTranslation('schools');
  const { preview, refusalMessage, saving } = useRosterImport(route.params?.homeroomId);
  const [pastedText, setPastedText] = useState('');
  const roster = preview.data;
  useDiscardGuard(!saving.isSuccess && (!!pastedText || !!roster));

  if (saving.isSuccess) {
    return (
      <Screen title={t('roster.title')}>
        <ScrollContent>
          <EmptyState
            icon={CircleCheck}
            accentIcons={[Printer, Users]}
            tone="green"
            title={t('roster.doneTitle')}
            message={t('roster.doneMessage', { ...saving.data })}
            action={{
              label: t('roster.openHomerooms'),
              onPress: () => navigation.popTo('HomeroomList'),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return roster ? (
    <RosterPreviewStep
      preview={roster}
      isSaving={saving.isPending}
      onSave={() => saving.mutate(roster.students)}
      onRestart={preview.reset}
    />
  ) : (
    <RosterSourceStep
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      isReading={preview.isPending}
      refusalMessage={refusalMessage}
      onRead={preview.mutate}
    />
  );
};
