import { useTranslation } from 'react-i18next';

import { IdentityCard } from '@/components/organisations/IdentityCard';
import { Avatar } from '@/components/ui';
import { useOwnProfileQuery } from '@/hooks/accounts/useAccountQueries';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { deleteProfilePhoto } from '@/services/api/generated/sdk.gen';
import type { Account } from '@/services/api/generated/types.gen';
import { zOwnProfile } from '@/services/api/generated/zod.gen';
import { postFile } from '@/services/fileTransfers';
import { formatLevelAndRoom } from '@/utils/classNames';

import { PictureButton } from './PictureButton';

export const ProfileCard = ({ account }: { account: Account }) => {
  const { t } = useTranslation(['accounts', 'common']);
  const adapters = useAdapters();
  const { orgId, organisation } = useMembership();
  const profile = useOwnProfileQuery().data;
  const person = { displayName: account.displayName, photoUrl: profile?.photoUrl };
  const avatar = <Avatar person={person} size={72} isOnGradient />;
  const schoolLogin = [
    `${t('schoolCode')} ${profile?.schoolCode}`,
    `${t('studentCode')} ${profile?.studentCode}`,
  ].join('\n');

  const editableAvatar = (
    <PictureButton
      label={t('profile.changePhoto')}
      hasPicture={!!profile?.photoUrl}
      uploadPicture={file =>
        postFile(adapters, {
          path: `/orgs/${orgId}/profile/photo`,
          file,
          responseSchema: zOwnProfile,
        })
      }
      deletePicture={() => deleteProfilePhoto({ path: { orgId } })}
    >
      {avatar}
    </PictureButton>
  );

  return (
    <IdentityCard
      picture={profile ? editableAvatar : avatar}
      name={account.displayName}
      detail={profile?.schoolCode ? schoolLogin : account.email}
      badges={[
        organisation.status === 'active' && t(`common:roles.${organisation.role}`),
        profile?.homeroom && formatLevelAndRoom(profile.homeroom),
        !!profile?.rollNumber && t('common:rollNumber', { number: profile.rollNumber }),
      ]}
    />
  );
};
