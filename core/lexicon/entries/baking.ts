export const BAKING = `
flour: flour, baking soda, baking powder
sugar: sugar
salt: salt
spice: black pepper, cinnamon, cumin
`;
