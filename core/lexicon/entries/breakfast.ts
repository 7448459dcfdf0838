export const BREAKFAST = `
cereal: cereal, granola
oats: oats, oatmeal
`;
