import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, IconTile, ListRow, RowGroup } from '@/components/ui';
import type { PastedLink } from '@/services/api/generated/types.gen';
import { joinDetails } from '@/utils/text';

/** `id` is the id that the link gets as an item. */
export type PastedLinkChoice = PastedLink & { id: string; isChosen: boolean };

interface PastedLinkListProps {
  links: PastedLinkChoice[];
  onToggle: (id: string) => void;
}

export const PastedLinkList = ({ links, onToggle }: PastedLinkListProps) => {
  const { t } = useTranslation('portal');

  return (
    <RowGroup>
      {links.map(({ id, title, host, status, lineNumber, isChosen }) =>
        status === 'invalid' ? (
          <ListRow
            key={id}
            title={title}
            subtitle={t('paste.invalid', { lineNumber })}
            leading={<IconTile icon={CircleAlert} tone="red" />}
          />
        ) : (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={title}
            subtitle={joinDetails(status === 'duplicate' && t('paste.duplicate'), host)}
            leading={
              status === 'duplicate' ? (
                <IconTile icon={Copy} tone="amber" />
              ) : (
                <IconTile icon={Globe} tone="blue" />
              )
            }
            isChecked={isChosen}
            onPress={() => onToggle(id)}
          />
        )
      )}
    </RowGroup>
  );
};
