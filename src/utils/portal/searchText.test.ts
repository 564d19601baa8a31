import { foldForSearch } from './searchText';

test('a tone mark typed after SARA AM folds to the standard order', () => {
  expect(foldForSearch('น\u0e33\u0e49')).toBe('น้ำ');
});
