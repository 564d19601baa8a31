import { insertBlock, toggleEmphasis, toggleLinePrefix, wrapSelection } from './markdownEditing';

const selectRange = (text, start, end = start) => ({ text, selection: { start, end } });

test('wrapping leaves the selection’s spaces outside the delimiters', () => {
  expect(wrapSelection(selectRange('a word b', 1, 7), '**', 'text').text).toBe('a **word** b');
});

test('wrapping nothing inserts a selected placeholder', () => {
  expect(wrapSelection(selectRange('a ', 2), '$', 'x')).toEqual(selectRange('a $x$', 3, 4));
});

test('bold is removed from a selection that is already bold', () => {
  expect(toggleEmphasis(selectRange('a **word**', 4, 8), '**', 'text')).toEqual(
    selectRange('a word', 2, 6)
  );
});

test('italic is added to a bold selection', () => {
  expect(toggleEmphasis(selectRange('**word**', 2, 6), '*', 'text').text).toBe('***word***');
});

test('a list prefix replaces the other prefix of each selected line', () => {
  const edited = toggleLinePrefix(selectRange('intro\n- a\nb', 8, 11), index => `${index + 1}. `);

  expect(edited.text).toBe('intro\n1. a\n2. b');
});

test('a prefix that the line already has is removed', () => {
  expect(toggleLinePrefix(selectRange('## Title', 4), () => '## ').text).toBe('Title');
});

test('a block is inserted between blank lines', () => {
  expect(insertBlock(selectRange('a\nb', 1), '---').text).toBe('a\n\n---\n\nb');
});
