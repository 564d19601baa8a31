import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Column, Sheet } from '@/components/ui';
import { useSessionStore } from '@/store/session';

import { OrganisationLogo } from './OrganisationLogo';

export const OrganisationSheet = ({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}) => {
  const { t } = useTranslation(['organisations', 'common']);
  const navigation = useNavigation();
  const { organisations, orgId } = useSessionStore();

  return (
    <Sheet title={t('switcher.title')} isOpen={isOpen} onClose={onClose}>
      <Column gap="none">
        {organisations.map(({ id, name, type, logoUrl, role, status }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={name}
            subtitle={status === 'active' ? t(`common:roles.${role}`) : t('waiting.title')}
            leading={<OrganisationLogo type={type} logoUrl={logoUrl} />}
            isChecked={id === orgId}
            onPress={() => {
              onClose();
              useSessionStore.setState({ orgId: id });
            }}
          />
        ))}
      </Column>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('switcher.add')}
        onPress={() => {
          onClose();
          navigation.navigate('AddOrganisation');
        }}
      />
    </Sheet>
  );
};
