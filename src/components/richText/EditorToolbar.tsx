import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sigma from 'lucide-react-native/icons/sigma';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { IconButton } from '@/components/ui';
import { createStylesHook, radii } from '@/theme';
import {
  insertBlock,
  toggleEmphasis,
  toggleLinePrefix,
  wrapSelection,
  type EditedText,
} from '@/utils/markdownEditing';

import { FormulaSheet } from './FormulaSheet';

interface EditorToolbarProps {
  /** Leaves out headings, lists and tables. */
  isInlineOnly?: boolean;
  hasSelection: boolean;
  onEdit: (edit: (current: EditedText) => EditedText) => void;
  onAddImage: () => void;
}

export const EditorToolbar = (props: EditorToolbarProps) => {
  const { isInlineOnly, hasSelection, onEdit, onAddImage } = props;
  const { t } = useTranslation('richText');
  const styles = useStyles();
  const [isFormulaSheetOpen, setIsFormulaSheetOpen] = useState(false);

  const emphasiseWith = (delimiter: '*' | '**') =>
    onEdit(current => toggleEmphasis(current, delimiter, t('placeholderText')));
  const insertFormula = (latex: string) => onEdit(current => wrapSelection(current, '$', latex));
  const prefixWith = (getPrefix: (lineIndex: number) => string) =>
    onEdit(current => toggleLinePrefix(current, getPrefix));
  const addFormula = () => (hasSelection ? insertFormula('x') : setIsFormulaSheetOpen(true));
  const addTable = () => onEdit(current => insertBlock(current, t('tableTemplate')));

  const inlineTools = [
    { name: 'bold', icon: Bold, onPress: () => emphasiseWith('**') },
    { name: 'italic', icon: Italic, onPress: () => emphasiseWith('*') },
    { name: 'formula', icon: Sigma, onPress: addFormula },
    { name: 'image', icon: ImagePlus, onPress: onAddImage },
  ] as const;
  const blockTools = [
    { name: 'heading', icon: Heading, onPress: () => prefixWith(() => '## ') },
    { name: 'bulletList', icon: List, onPress: () => prefixWith(() => '- ') },
    { name: 'numberedList', icon: ListOrdered, onPress: () => prefixWith(i => `${i + 1}. `) },
    { name: 'table', icon: Table, onPress: addTable },
    { name: 'callout', icon: Lightbulb, onPress: () => prefixWith(() => '> ') },
  ] as const;

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.toolbar}
      >
        {[...inlineTools, ...(isInlineOnly ? [] : blockTools)].map(({ name, icon, onPress }) => (
          <IconButton key={name} icon={icon} label={t(`tools.${name}`)} onPress={onPress} />
        ))}
      </ScrollView>
      <FormulaSheet
        isOpen={isFormulaSheetOpen}
        onClose={() => setIsFormulaSheetOpen(false)}
        onPick={insertFormula}
      />
    </>
  );
};

const useStyles = createStylesHook(palette => ({
  toolbar: { flexGrow: 0, borderRadius: radii.input, backgroundColor: palette.tones.gray.tint },
}));
