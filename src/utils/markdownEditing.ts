export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  selection: TextSelection;
}

const LINE_PREFIX = /^(#{1,6} |[-*] |\d+\. |> )/;

/** Wraps the selection in `delimiter`, or a selected `placeholder` when nothing is selected. */
export const wrapSelection = (
  { text, selection }: EditedText,
  delimiter: string,
  placeholder: string
): EditedText => {
  // Markdown ignores a delimiter that has a space on its inner side.
  const selected = text.slice(selection.start, selection.end);
  const start = selection.start + selected.length - selected.trimStart().length;
  const end = start + selected.trim().length;
  const inner = selected.trim() || placeholder;
  const innerStart = start + delimiter.length;
  return {
    text: text.slice(0, start) + delimiter + inner + delimiter + text.slice(end),
    selection: { start: innerStart, end: innerStart + inner.length },
  };
};

/** Removes the bold (`**`) or italic (`*`) `delimiter` around the selection, or else adds it. */
export const toggleEmphasis = (
  current: EditedText,
  delimiter: '*' | '**',
  placeholder: string
): EditedText => {
  const { start, end } = current.selection;
  const before = current.text.slice(0, start);
  const after = current.text.slice(end);
  const asteriskCount = Math.min(
    before.length - before.replace(/\*+$/, '').length,
    after.length - after.replace(/^\*+/, '').length
  );
  const isApplied = delimiter === '*' ? asteriskCount % 2 === 1 : asteriskCount >= 2;
  if (!isApplied) return wrapSelection(current, delimiter, placeholder);

  const { length } = delimiter;
  return {
    text: before.slice(0, -length) + current.text.slice(start, end) + after.slice(length),
    selection: { start: start - length, end: end - length },
  };
};

/** Gives each selected line its prefix, or removes the prefixes when all lines have them. */
export const toggleLinePrefix = (
  { text, selection }: EditedText,
  getPrefix: (lineIndex: number) => string
): EditedText => {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const isApplied = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const replacement = lines
    .map((line, index) => (isApplied ? '' : getPrefix(index)) + line.replace(LINE_PREFIX, ''))
    .join('\n');
  const cursor = start + replacement.length;
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    selection: { start: cursor, end: cursor },
  };
};

/** Inserts `block` after the selection, between blank lines. */
export const insertBlock = ({ text, selection }: EditedText, block: string): EditedText => {
  const before = text.slice(0, selection.end).trimEnd();
  const head = `${before}${before ? '\n\n' : ''}${block}\n\n`;
  return {
    text: head + text.slice(selection.end).trimStart(),
    selection: { start: head.length, end: head.length },
  };
};
