import { t } from 'i18next';

import type { Level } from '@/services/api/generated/types.gen';

import { joinDetails } from './text';

interface Room {
  level: Level;
  roomNumber: number | null;
}

/** "ม.2/1", or "ม.2" without a room. */
export const formatLevelAndRoom = ({ level, roomNumber }: Room) =>
  [t(`levels.${level}`), roomNumber].filter(Boolean).join('/');

/** "คณิตศาสตร์ 4 · ม.2/1", for a class or for a record that names its class. */
export const formatClassName = (record: Room & ({ className: string } | { name: string })) =>
  joinDetails('className' in record ? record.className : record.name, formatLevelAndRoom(record));
