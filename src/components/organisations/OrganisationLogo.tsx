import { IconTile, RemoteImage } from '@/components/ui';
import type { JoinedOrganisation } from '@/services/api/generated/types.gen';
import { lightPalette } from '@/theme';

import { ORGANISATION_TYPE_STYLES } from './organisationTypes';

type OrganisationLogoProps = Pick<JoinedOrganisation, 'type' | 'logoUrl'> & { size?: number };

export const OrganisationLogo = ({ type, logoUrl, size = 44 }: OrganisationLogoProps) =>
  logoUrl ? (
    <RemoteImage
      url={logoUrl}
      contentFit="contain"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: lightPalette.surface,
      }}
    />
  ) : (
    <IconTile {...ORGANISATION_TYPE_STYLES[type]} size={size} />
  );
