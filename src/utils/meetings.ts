import type { MeetingSummary } from '@/services/api/generated/types.gen';

import { formatClassName } from './classNames';

export const isCall = ({ kind }: MeetingSummary) => kind === 'directCall' || kind === 'groupCall';

/** A lesson's title is its class's name, to which this adds the room in the app's language. */
export const formatMeetingTitle = ({ title, level, roomNumber }: MeetingSummary) =>
  level ? formatClassName({ name: title, level, roomNumber }) : title;
