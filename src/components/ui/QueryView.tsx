import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, useContext, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/app/useDateFormatter';
import { getErrorMessage, getRefusal } from '@/services/api/errors';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { DetailSkeleton, LoadingState } from './Skeleton';

export interface QueryState<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

const isNotFound = (query: QueryState) => getRefusal(query.error)?.status === 404;

/** The query's data, unless the server has since said that the record is gone. */
export const getShownData = <Data,>(query: QueryState<Data>) =>
  isNotFound(query) ? undefined : query.data;

/** Tells the `Screen` that an offline state is shown, until the returned function is called. */
export const RegisterOfflineStateContext = createContext<(() => () => void) | null>(null);

const OfflineState = () => {
  const { t } = useTranslation();
  const registerOfflineState = useContext(RegisterOfflineStateContext);
  useLayoutEffect(() => registerOfflineState?.(), [registerOfflineState]);

  return (
    <EmptyState
      icon={WifiOff}
      tone="amber"
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
};

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactNode;
}

/** What stands in for missing data: loading, offline, not found or failed. */
export const QueryFallback = ({ query, skeleton = <DetailSkeleton /> }: QueryFallbackProps) => {
  const { t } = useTranslation();

  if (isNotFound(query)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="gray"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    );
  }
  if (query.isPaused) return <OfflineState />;
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="red"
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('retry'), icon: RefreshCw, onPress: query.refetch }}
      />
    );
  }
  return <LoadingState>{skeleton}</LoadingState>;
};

interface RefreshFailedBannerProps {
  query: QueryState;
  isFullWidth?: boolean;
}

export const RefreshFailedBanner = ({ query, isFullWidth }: RefreshFailedBannerProps) => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  // Data that was read from a file on the phone has none.
  const hasFetchTime = query.dataUpdatedAt > 0;

  return (
    <Banner
      tone="red"
      icon={CloudAlert}
      isFullWidth={isFullWidth}
      title={t('refreshFailed')}
      message={
        hasFetchTime ? t('showingFrom', { time: formatDayAndTime(query.dataUpdatedAt) }) : undefined
      }
      action={{ label: t('retry'), onPress: query.refetch, isBusy: query.isFetching }}
    />
  );
};

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders every state of a query, so that a screen writes only the loaded one. */
export const QueryView = <Data,>({ query, skeleton, children }: QueryViewProps<Data>) => {
  const data = getShownData(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;

  return (
    <>
      {!!query.error && <RefreshFailedBanner query={query} />}
      {children(data)}
    </>
  );
};
