/** The titles of a pasted table's columns. Any other column is kept as a note, with its title. */
export const COLUMNS = {
  name: 'item, items, item name, product, products, name, ingredient, ingredients, what',
  amount: 'qty, quantity, amount, count, how many, how much',
  unit: 'unit, units',
  store: 'store, shop, where',
  note: 'note, notes, comment, comments, brand, size',
  /** The app has its own aisles and numbers no lines. */
  unused: 'aisle, category, section, department, #',
};
