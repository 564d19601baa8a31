import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Column, QueryView, Text } from '@/components/ui';
import { useRichTextPreviewQuery } from '@/hooks/richText/useRichTextPreviewQuery';
import type { RichText } from '@/services/api/generated/types.gen';

import { RichTextView } from './RichTextView';

const MAX_SHOWN_PROBLEMS = 5;

interface RichTextPreviewProps {
  markdown: string;
  savedContent?: RichText;
}

/** `markdown` as a reader will see it, below its problems. */
export const RichTextPreview = ({ markdown, savedContent }: RichTextPreviewProps) => {
  const { t } = useTranslation('richText');
  const query = useRichTextPreviewQuery(markdown, savedContent);

  return (
    <QueryView query={query}>
      {({ content, problems }) => (
        <Column gap="sm">
          {problems.slice(0, MAX_SHOWN_PROBLEMS).map(({ kind, line, source }, index) => (
            <Banner
              key={index}
              tone="red"
              icon={CircleAlert}
              title={t('problemAtLine', { line, problem: t(`problems.${kind}`) })}
              message={source}
            />
          ))}
          <Card>
            {content.blocks.length > 0 ? (
              <RichTextView content={content} />
            ) : (
              <Text color="mutedText">{t('emptyPreview')}</Text>
            )}
          </Card>
        </Column>
      )}
    </QueryView>
  );
};
