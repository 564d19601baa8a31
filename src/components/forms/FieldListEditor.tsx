import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Field, IconTile, ListRow, Row, RowGroup, SortableList } from '@/components/ui';
import type { FormFieldType, FormTemplateField } from '@/services/api/generated/types.gen';
import { zFormFieldType } from '@/services/api/generated/zod.gen';
import { joinDetails } from '@/utils/text';

import { FieldEditorSheet } from './FieldEditorSheet';
import { FIELD_STYLES } from './fieldStyles';
import { describeLimits } from './numberFields';

interface FieldListEditorProps {
  fields: FormTemplateField[];
  onChange: (fields: FormTemplateField[]) => void;
  error?: string;
}

export const FieldListEditor = ({ fields, onChange, error }: FieldListEditorProps) => {
  const { t } = useTranslation('forms');
  const [editedField, setEditedField] = useState<FormTemplateField | null>(null);
  const isEditingExisting = fields.some(field => field.id === editedField?.id);
  const hasSignature = fields.some(field => field.type === 'signature');
  const addableTypes = zFormFieldType.options.filter(type => type !== 'signature' || !hasSignature);

  const startNewField = (type: FormFieldType) => {
    const label = type === 'signature' ? t('fieldTypes.signature') : '';
    setEditedField({ id: randomUUID(), type, label, required: true, options: [] });
  };
  const commitFields = (newFields: FormTemplateField[]) => {
    setEditedField(null);
    onChange(newFields);
  };
  const saveField = (saved: FormTemplateField) =>
    commitFields(
      isEditingExisting
        ? fields.map(field => (field.id === saved.id ? saved : field))
        : [...fields, saved]
    );
  const deleteField = () => commitFields(fields.filter(field => field.id !== editedField?.id));

  return (
    <>
      {fields.length > 0 && (
        <SortableList
          items={fields}
          getKey={field => field.id}
          getLabel={field => field.label}
          onReorder={reorderedFields => onChange(reorderedFields)}
          renderItem={(field, dragHandle) => (
            <RowGroup style={styles.row}>
              <ListRow
                title={field.label}
                subtitle={joinDetails(
                  t(`fieldTypes.${field.type}`),
                  describeLimits(field),
                  field.required && t('builder.required')
                )}
                leading={<IconTile {...FIELD_STYLES[field.type]} size={40} />}
                actions={dragHandle}
                onPress={() => setEditedField(field)}
              />
            </RowGroup>
          )}
        />
      )}
      <Field label={t('builder.addField')} error={error}>
        <Row gap="sm" wrap>
          {addableTypes.map(type => (
            <Chip
              key={type}
              icon={FIELD_STYLES[type].icon}
              label={t(`fieldTypes.${type}`)}
              onPress={() => startNewField(type)}
            />
          ))}
        </Row>
      </Field>
      {editedField && (
        <FieldEditorSheet
          key={editedField.id}
          field={editedField}
          onSave={saveField}
          onDelete={isEditingExisting ? deleteField : undefined}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ row: { paddingRight: 0 } });
