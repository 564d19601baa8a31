import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Card, GridTile, IconTile, TileGrid, type IconSource } from '@/components/ui';
import type { Tile } from '@/services/api/generated/types.gen';
import { openPath } from '@/store/pendingLink';
import type { Tone } from '@/theme';

const TILES: Record<Tile, { icon: IconSource; tone: Tone; path: string }> = {
  classes: { icon: GraduationCap, tone: 'blue', path: 'classes' },
  people: { icon: Users, tone: 'purple', path: 'joiners' },
};

export const HomeTiles = ({ tiles }: { tiles: Tile[] }) => {
  const { t } = useTranslation('home');

  return (
    <Card>
      <TileGrid>
        {tiles.map(tile => (
          <GridTile
            key={tile}
            label={t(`tiles.${tile}`)}
            onPress={() => openPath(TILES[tile].path)}
          >
            <IconTile icon={TILES[tile].icon} tone={TILES[tile].tone} size={52} />
          </GridTile>
        ))}
      </TileGrid>
    </Card>
  );
};
