/** The titles of a pasted table's columns. Any other column counts as `titled`. */
export const COLUMNS = {
  name: 'item, items, item name, product, products, name, ingredient, ingredients, what',
  amount: 'qty, quantity, amount, count, how many, how much',
  unit: 'unit, units',
  store: 'store, shop, where',
  note: 'note, notes, comment, comments, brand, size',
  /** A note that keeps its title, without which it would read as an amount. */
  titled: 'price, cost, total',
  /** The app has its own aisles and numbers no lines. */
  unused: 'aisle, category, section, department, #',
};
