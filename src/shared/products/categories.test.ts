import { listCategories, suggestCategories } from './categories';

test('lists each category once, without the empty one', () => {
  const products = ['Fruit', '', 'bakery', 'Fruit'].map(category => ({
    category,
  }));

  expect(listCategories(products)).toEqual(['bakery', 'Fruit']);
});

test('suggests categories without regard to letter case or accents', () => {
  expect(suggestCategories(['Bakery', 'Lácteos'], 'lact', 6)).toEqual([
    'Lácteos',
  ]);
});
