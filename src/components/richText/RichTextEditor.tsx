import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Field, ProgressBar, Row, Text, TextField } from '@/components/ui';
import { useImageUpload } from '@/hooks/richText/useImageUpload';
import { useMarkdownInput } from '@/hooks/richText/useMarkdownInput';
import type { RichText } from '@/services/api/generated/types.gen';
import { fonts } from '@/theme';
import { insertBlock } from '@/utils/markdownEditing';

import { EditorToolbar } from './EditorToolbar';
import { RichTextPreview } from './RichTextPreview';

interface RichTextEditorProps {
  label: string;
  /** Markdown. */
  value: string;
  onChange: (markdown: string) => void;
  error?: string;
  placeholder?: string;
  /** `article` is tall, and `inline` is one line with inline tools only, as for an exam choice. */
  size?: 'article' | 'paragraph' | 'inline';
  /** The record's saved text. It lets the preview show images that someone else uploaded. */
  savedContent?: RichText;
}

export const RichTextEditor = (props: RichTextEditorProps) => {
  const { label, value, onChange, error, placeholder, size = 'article', savedContent } = props;
  const { t } = useTranslation('richText');
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { inputProps, hasSelection, applyEdit } = useMarkdownInput(value, onChange);
  const upload = useImageUpload(file =>
    applyEdit(current => insertBlock(current, `![](image:${file.id})`))
  );
  const uploadText = t('uploading', { ns: 'files', percent: Math.round(upload.progress * 100) });

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Button
          variant="outline"
          isCompact
          icon={isPreviewing ? Pencil : Eye}
          label={isPreviewing ? t('write') : t('preview')}
          onPress={() => setIsPreviewing(!isPreviewing)}
        />
      </Row>
      {isPreviewing ? (
        <Field label={label} isLabelHidden error={error}>
          <RichTextPreview markdown={value} savedContent={savedContent} />
        </Field>
      ) : (
        <>
          <EditorToolbar
            isInlineOnly={size === 'inline'}
            hasSelection={hasSelection}
            onEdit={applyEdit}
            onAddImage={upload.pickImage}
          />
          <TextField
            {...inputProps}
            label={label}
            isLabelHidden
            multiline
            placeholder={placeholder}
            error={error}
            style={[styles.input, styles[size]]}
          />
        </>
      )}
      {upload.isUploading && (
        <Row>
          <Column fill gap="xs">
            <Text variant="secondary">{uploadText}</Text>
            <ProgressBar
              label={uploadText}
              segments={[{ fraction: upload.progress, tone: 'cyan' }]}
            />
          </Column>
          <Button
            variant="link"
            isCompact
            label={t('cancel', { ns: 'common' })}
            onPress={upload.cancelUpload}
          />
        </Row>
      )}
    </Column>
  );
};

// A maximum height keeps the toolbar in reach above the keyboard. Longer text scrolls inside.
const styles = StyleSheet.create({
  input: { fontFamily: fonts.reading, fontSize: 16, lineHeight: 26, maxHeight: 300 },
  article: { minHeight: 300 },
  paragraph: {},
  inline: { minHeight: 50 },
});
