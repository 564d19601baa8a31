import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AudienceField } from '@/components/portal/AudienceField';
import { PastedLinkList, type PastedLinkChoice } from '@/components/portal/PastedLinkList';
import { SectionField } from '@/components/portal/SectionField';
import { Button, Card, FormTextField, Screen, ScrollContent, SectionHeader } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useAndroidBack } from '@/hooks/app/useAndroidBack';
import { useMembership } from '@/hooks/app/useMembership';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { EVERYONE } from '@/hooks/portal/usePortalItemForm';
import { useManagedPortalQuery } from '@/hooks/portal/usePortalQueries';
import type { ScreenProps } from '@/routes';
import {
  createPortalLinksMutation,
  previewPortalLinksMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { zPastedLinksText } from '@/services/api/generated/zod.gen';
import { showToast } from '@/store/feedback';

export const PortalPasteLinksScreen = ({ navigation, route }: ScreenProps<'PortalPasteLinks'>) => {
  const { t } = useTranslation('portal');
  const { orgId } = useMembership();
  const sections = useManagedPortalQuery().data?.sections ?? [];
  const { form, showRefusal } = useValidatedForm(zPastedLinksText, { text: '' });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const [sectionId, setSectionId] = useState(route.params?.sectionId ?? null);
  const [audience, setAudience] = useState(EVERYONE);
  const [links, setLinks] = useState<PastedLinkChoice[]>([]);
  const chosenLinks = links.flatMap(({ id, title, url, isChosen }) =>
    isChosen && url ? [{ id, title, url }] : []
  );

  const preview = useApiMutation({
    ...previewPortalLinksMutation(),
    showRefusal,
    invalidatesQueries: false,
    onSuccess: found => {
      if (found.length === 0) form.setError('text', { message: t('paste.noneFound') });
      setLinks(found.map(link => ({ ...link, id: randomUUID(), isChosen: link.status === 'new' })));
    },
  });
  const create = useApiMutation({
    ...createPortalLinksMutation(),
    onSuccess: (_data, { body }) => {
      allowLeave();
      navigation.goBack();
      showToast({ message: t('paste.added', { count: body.links.length }) });
    },
  });

  const toggleLink = (id: string) =>
    setLinks(links.map(link => (link.id === id ? { ...link, isChosen: !link.isChosen } : link)));
  const returnToText = () => setLinks([]);
  useAndroidBack(useIsFocused() && links.length > 0, returnToText);

  if (links.length === 0) {
    const submitForm = form.handleSubmit(body => preview.mutate({ path: { orgId }, body }));
    return (
      <Screen
        variant="modal"
        title={t('paste.title')}
        footer={
          <Button fill label={t('paste.check')} isBusy={preview.isPending} onPress={submitForm} />
        }
      >
        <ScrollContent>
          <Card>
            <FormTextField
              control={form.control}
              name="text"
              label={t('paste.label')}
              hint={t('paste.hint')}
              placeholder={t('paste.example')}
              multiline
              autoCapitalize="none"
              autoCorrect={false}
              style={styles.input}
            />
          </Card>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      variant="modal"
      title={t('paste.title')}
      footer={
        <Button
          fill
          label={t('paste.add', { count: chosenLinks.length })}
          isDisabled={chosenLinks.length === 0}
          isBusy={create.isPending}
          onPress={() =>
            create.mutate({ path: { orgId }, body: { sectionId, audience, links: chosenLinks } })
          }
        />
      }
    >
      <ScrollContent>
        <SectionHeader
          title={t('paste.found')}
          action={{ label: t('paste.edit'), onPress: returnToText }}
        />
        <PastedLinkList links={links} onToggle={toggleLink} />
        <Card>
          <SectionField sections={sections} value={sectionId} onChange={setSectionId} />
          <AudienceField value={audience} onChange={setAudience} />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({ input: { minHeight: 220, maxHeight: 320 } });
