import { useTranslation } from 'react-i18next';

import { ItemLookup } from '@/components/portal/ItemLookup';
import { PortalItemEditor } from '@/components/portal/PortalItemEditor';
import { QueryScreen } from '@/components/ui';
import { useManagedPortalQuery } from '@/hooks/portal/usePortalQueries';
import type { ScreenProps } from '@/routes';

export const PortalItemFormScreen = ({ route: { params } }: ScreenProps<'PortalItemForm'>) => {
  const { t } = useTranslation('portal');
  const query = useManagedPortalQuery();

  if ('kind' in params) {
    return (
      <QueryScreen query={query} variant="modal" title={t(`form.addTitles.${params.kind}`)}>
        {({ sections }) => (
          <PortalItemEditor
            kind={params.kind}
            sectionId={params.sectionId ?? null}
            sections={sections}
          />
        )}
      </QueryScreen>
    );
  }
  // The form copies its values once, so it waits for the fetch in place of taking a cached item.
  const savedItem = query.isFetchedAfterMount
    ? query.data?.items.find(({ id }) => id === params.itemId)
    : undefined;
  return (
    <ItemLookup title={t('form.editTitle')} query={query} item={savedItem}>
      {item => (
        <PortalItemEditor
          item={item}
          kind={item.kind}
          sectionId={item.sectionId}
          sections={query.data?.sections ?? []}
        />
      )}
    </ItemLookup>
  );
};
