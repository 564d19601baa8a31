import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@/components/ui';
import type { CheckInSessionSummary } from '@/services/api/generated/types.gen';

import { SessionRow } from './SessionRow';

/** An auto-closed session opens its correction. Draws nothing without sessions. */
export const SessionList = ({ sessions }: { sessions: CheckInSessionSummary[] }) => {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;

  return (
    <RowGroup>
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={
            session.status === 'autoClosed'
              ? () => navigation.navigate('CheckInSession', { sessionId: session.id })
              : undefined
          }
        />
      ))}
    </RowGroup>
  );
};
