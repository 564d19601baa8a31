import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalFile } from '@/adapters/files';
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  Tabs,
  Text,
  TextField,
} from '@/components/ui';
import { useFilePicker } from '@/hooks/files/useFilePicker';

const SOURCES = ['file', 'text'] as const;
const EXAMPLE_COLUMNS = [
  { key: 'studentCode', width: 3 },
  { key: 'name', width: 4 },
  { key: 'homeroom', width: 2 },
] as const;

const ExampleRow = ({ row }: { row: 'heading' | 'first' | 'second' }) => {
  const { t } = useTranslation('schools');

  return (
    <Row gap="xs">
      {EXAMPLE_COLUMNS.map(({ key, width }) => (
        <Text key={key} variant={row === 'heading' ? 'badge' : 'secondary'} style={{ flex: width }}>
          {t(`roster.example.${row}.${key}`)}
        </Text>
      ))}
    </Row>
  );
};

interface RosterSourceStepProps {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  isReading: boolean;
  refusalMessage?: string;
  onRead: (source: LocalFile | string) => void;
}

export const RosterSourceStep = (props: RosterSourceStepProps) => {
  const { pastedText, onChangePastedText, isReading, refusalMessage, onRead } = props;
  const { t } = useTranslation('schools');
  const pickFiles = useFilePicker();
  const [source, setSource] = useState<(typeof SOURCES)[number]>(pastedText ? 'text' : 'file');

  const pickRoster = async () => {
    // No type filter: phones report CSV files under many types.
    const [file] = await pickFiles('documents');
    if (file) onRead(file);
  };

  const action =
    source === 'file'
      ? { icon: Upload, label: t('roster.chooseFile'), onPress: pickRoster }
      : {
          label: t('roster.preview'),
          isDisabled: !pastedText.trim(),
          onPress: () => onRead(pastedText),
        };

  return (
    <Screen title={t('roster.title')} footer={<Button fill isBusy={isReading} {...action} />}>
      <ScrollContent>
        <Tabs
          variant="segmented"
          options={SOURCES.map(value => ({ value, label: t(`roster.sources.${value}`) }))}
          value={source}
          onChange={setSource}
        />
        {!!refusalMessage && <Banner tone="red" icon={CircleAlert} title={refusalMessage} />}
        <Card>
          {source === 'file' ? (
            <Column align="center" gap="sm">
              <IconTile icon={FileSpreadsheet} tone="green" size={64} />
              <Text variant="header" align="center">
                {t('roster.fileTitle')}
              </Text>
              <Text color="mutedText" align="center">
                {t('roster.fileMessage')}
              </Text>
            </Column>
          ) : (
            <TextField
              label={t('roster.pasteLabel')}
              hint={t('roster.pasteHint')}
              multiline
              autoCorrect={false}
              style={styles.pastedText}
              value={pastedText}
              onChangeText={onChangePastedText}
            />
          )}
        </Card>
        <Card>
          <Text variant="strong">{t('roster.exampleTitle')}</Text>
          <Column gap="sm">
            <ExampleRow row="heading" />
            <Divider />
            <ExampleRow row="first" />
            <ExampleRow row="second" />
          </Column>
        </Card>
        <Banner
          tone="cyan"
          icon={ShieldCheck}
          title={t('roster.privacyTitle')}
          message={t('roster.privacy')}
        />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({ pastedText: { maxHeight: 220 } });
