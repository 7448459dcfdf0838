export const PERSONAL_CARE = `
shampoo: shampoo, conditioner
soap: soap
toothpaste: toothpaste
`;
