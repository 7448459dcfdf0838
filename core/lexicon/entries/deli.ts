export const DELI = `
ham: ham
salami: salami
dip: hummus
`;
