export const FROZEN = `
ice-cream: ice cream
pizza: pizza
`;
