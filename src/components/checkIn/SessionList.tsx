import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@/components/ui';
import type { CheckInSessionSummary } from '@/services/api/generated/types.gen';

import { SessionRow } from './SessionRow';

interface SessionListProps {
  sessions: CheckInSessionSummary[];
  isOwn: boolean;
}

/** A session opens when it has a correction to read or to request. Draws nothing without sessions. */
export const SessionList = ({ sessions, isOwn }: SessionListProps) => {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;

  return (
    <RowGroup>
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={
            session.status === 'autoClosed' || session.correctionStatus || (isOwn && session.endAt)
              ? () => navigation.navigate('CheckInSession', { sessionId: session.id })
              : undefined
          }
        />
      ))}
    </RowGroup>
  );
};
