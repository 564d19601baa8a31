import { useTranslation } from 'react-i18next';

import { IdentityCard } from '@/components/organisations/IdentityCard';
import { PersonActions } from '@/components/organisations/PersonActions';
import { SchoolLoginCard } from '@/components/schools/SchoolLoginCard';
import { Avatar, QueryView, Screen, ScrollContent } from '@/components/ui';
import { useDirectoryEntryQuery } from '@/hooks/organisations/useAdministrationQueries';
import type { ScreenProps } from '@/routes';
import { formatLevelAndRoom } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

export const PersonDetailScreen = ({ route }: ScreenProps<'PersonDetail'>) => {
  const { t } = useTranslation(['organisations', 'common', 'accounts']);
  const query = useDirectoryEntryQuery(route.params.userId);

  return (
    <Screen title={t('person.title')}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {person => (
            <>
              <IdentityCard
                picture={<Avatar person={person} size={72} isOnGradient />}
                name={person.displayName}
                detail={joinDetails(
                  person.studentCode && `${t('accounts:studentCode')} ${person.studentCode}`,
                  person.email
                )}
                badges={
                  person.isFormer
                    ? [t('people.formerBadge')]
                    : [
                        t(`common:roles.${person.role}`),
                        person.homeroom && formatLevelAndRoom(person.homeroom),
                        !!person.rollNumber &&
                          t('common:rollNumber', { number: person.rollNumber }),
                      ]
                }
              />
              {person.allowedActions.includes('resetLogin') && <SchoolLoginCard student={person} />}
              <PersonActions person={person} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
};
