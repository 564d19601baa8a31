import { useTranslation } from 'react-i18next';

import { Column, ListRow, Sheet, Text } from '@/components/ui';

const FORMULA_TEMPLATES = [
  { name: 'power', sample: 'x²', latex: 'x^{2}' },
  { name: 'subscript', sample: 'a₁', latex: 'a_{1}' },
  { name: 'fraction', sample: 'a/b', latex: '\\frac{a}{b}' },
  { name: 'root', sample: '√x', latex: '\\sqrt{x}' },
  { name: 'operators', sample: '× ÷', latex: 'a \\times b \\div c' },
  { name: 'comparison', sample: '≤ ≠', latex: 'a \\le b \\ne c' },
  { name: 'angle', sample: '90°', latex: '\\angle A = 90^{\\circ}' },
] as const;

interface FormulaSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onPick: (latex: string) => void;
}

export const FormulaSheet = ({ onPick, ...sheetProps }: FormulaSheetProps) => {
  const { t } = useTranslation('richText');

  return (
    <Sheet title={t('tools.formula')} {...sheetProps}>
      <Text variant="secondary">{t('formulaHelp')}</Text>
      <Column gap="none">
        {FORMULA_TEMPLATES.map(({ name, sample, latex }) => (
          <ListRow
            key={name}
            title={t(`formulas.${name}`)}
            subtitle={`$${latex}$`}
            trailing={
              <Text variant="header" color="primary">
                {sample}
              </Text>
            }
            onPress={() => {
              sheetProps.onClose();
              onPick(latex);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
};
