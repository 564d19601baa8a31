import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { Icon, IconTile, ListRow } from '@/components/ui';
import { openExternalLink } from '@/services/externalLinks';

const removeScheme = (url: string) => url.replace(/^https?:\/\/(www\.)?/, '');

const getHostName = (url: string) => removeScheme(url).split('/')[0] ?? url;

interface WebLinkRowProps {
  url: string;
  title?: string;
  actions?: ReactNode;
}

export const WebLinkRow = ({ url, title, actions }: WebLinkRowProps) => (
  <ListRow
    title={title ?? getHostName(url)}
    subtitle={title ? getHostName(url) : removeScheme(url)}
    leading={<IconTile icon={Link} tone="indigo" />}
    trailing={!actions && <Icon source={ExternalLink} color="mutedText" size={18} />}
    actions={actions}
    onPress={() => openExternalLink(url)}
  />
);
