export const BAKERY = `
bread: bread, sourdough
bun: buns, rolls
bagel: bagels
flatbread: tortillas
cake: cake
muffin: muffins
`;
