import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { IconField, ToneField } from '@/components/portal/AppearanceFields';
import { Button, Card, Column, FormTextField, Screen, ScrollContent } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useClientId } from '@/hooks/forms/useClientId';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { createLibraryCategory, updateLibraryCategory } from '@/services/api/generated/sdk.gen';
import type {
  LibraryCategoryInput,
  LibraryCategorySummary,
} from '@/services/api/generated/types.gen';
import { zLibraryCategoryInput, zTileIcon, zTileTone } from '@/services/api/generated/zod.gen';
import { fromTrimmedText } from '@/utils/validation';

import { CategoryIcon } from './CategoryGrid';

const formSchema = z.object({
  name: fromTrimmedText(zLibraryCategoryInput.shape.name),
  icon: zTileIcon,
  tone: zTileTone,
});

/** `category` is absent for a new one. */
export const CategoryEditor = ({ category }: { category?: LibraryCategorySummary }) => {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const newId = useClientId();
  const { form, showRefusal } = useValidatedForm(formSchema, {
    name: category?.name ?? '',
    icon: category?.icon ?? 'folder',
    tone: category?.tone ?? 'blue',
  });
  const [icon, tone] = useWatch({ control: form.control, name: ['icon', 'tone'] });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const save = useApiMutation({
    mutationFn: (body: LibraryCategoryInput) =>
      category
        ? updateLibraryCategory({
            path: { orgId, categoryId: category.id },
            body,
            throwOnError: true,
          })
        : createLibraryCategory({
            path: { orgId },
            body: { ...body, id: newId },
            throwOnError: true,
          }),
    showRefusal,
    onSuccess: () => {
      allowLeave();
      navigation.goBack();
    },
  });

  return (
    <Screen
      variant="modal"
      title={category ? t('category.edit') : t('category.add')}
      footer={
        <Button
          fill
          label={t('common:save')}
          isBusy={save.isPending}
          onPress={form.handleSubmit(values => save.mutate(values))}
        />
      }
    >
      <ScrollContent>
        <Card>
          <Column align="center">
            <CategoryIcon category={{ icon, tone }} size={72} />
          </Column>
          <FormTextField
            control={form.control}
            name="name"
            label={t('category.name')}
            hint={t('category.nameHint')}
          />
          <IconField
            value={icon}
            tone={tone}
            onChange={next => form.setValue('icon', next, { shouldDirty: true })}
          />
          <ToneField
            value={tone}
            onChange={next => form.setValue('tone', next, { shouldDirty: true })}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};
