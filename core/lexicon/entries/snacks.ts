export const SNACKS = `
chips: chips, crisps
cookie: cookies
crackers: crackers
chocolate: chocolate
nuts: nuts, almonds
`;
