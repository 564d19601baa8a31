import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { Chip, IconTile, ListRow, Row, RowGroup, SectionHeader } from '@/components/ui';
import type { Level, ReportDirectory } from '@/services/api/generated/types.gen';
import { formatLevelAndRoom } from '@/utils/classNames';

import { ReportClassRow } from './ReportClassRow';

// More rooms than this, as an admin has, are drawn as chips.
const MAX_ROOM_ROW_COUNT = 3;

export const ReportDirectorySections = ({ directory }: { directory: ReportDirectory }) => {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const { term, homerooms, levels, classes } = directory;

  const openLevel = (level: Level) => {
    const homeroomIds = homerooms.filter(room => room.level === level).map(room => room.id);
    navigation.navigate('LevelOverview', { term, level, homeroomIds });
  };

  const openRoom = (homeroomId: string) =>
    navigation.navigate('RoomOverview', { termId: term.id, homeroomId });

  return (
    <>
      {levels.length > 0 && (
        <>
          <SectionHeader title={t('directory.levels')} />
          <Row gap="sm" wrap>
            {levels.map(level => (
              <Chip
                key={level}
                icon={Layers}
                label={t(`common:levels.${level}`)}
                onPress={() => openLevel(level)}
              />
            ))}
          </Row>
        </>
      )}
      {homerooms.length > 0 && <SectionHeader title={t('directory.homerooms')} />}
      {homerooms.length > MAX_ROOM_ROW_COUNT && (
        <Row gap="sm" wrap>
          {homerooms.map(room => (
            <Chip
              key={room.id}
              label={formatLevelAndRoom(room)}
              onPress={() => openRoom(room.id)}
            />
          ))}
        </Row>
      )}
      {homerooms.length > 0 && homerooms.length <= MAX_ROOM_ROW_COUNT && (
        <RowGroup>
          {homerooms.map(room => (
            <ListRow
              key={room.id}
              title={t('directory.room', { name: formatLevelAndRoom(room) })}
              subtitle={t('directory.roomHint')}
              leading={<IconTile icon={UsersRound} tone="cyan" />}
              onPress={() => openRoom(room.id)}
            />
          ))}
        </RowGroup>
      )}
      {classes.length > 0 && (
        <>
          <SectionHeader title={t('directory.gradebooks')} />
          <RowGroup>
            {classes.map(schoolClass => (
              <ReportClassRow
                key={schoolClass.id}
                schoolClass={schoolClass}
                onPress={() => navigation.navigate('Gradebook', { classId: schoolClass.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
};
