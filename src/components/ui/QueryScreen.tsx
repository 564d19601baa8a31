import type { ReactElement } from 'react';

import { getShownData, QueryFallback, type QueryState } from './QueryView';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface QueryScreenProps<Data> extends ScreenHeaderProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactElement;
}

/** For a screen whose header, footer or form needs the data. `children` renders its own `Screen`. */
export const QueryScreen = <Data,>({ query, children, ...header }: QueryScreenProps<Data>) => {
  const data = getShownData(query);
  if (data !== undefined) return children(data);

  return (
    <Screen {...header} offlineMessage={null}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
};
