export const SEAFOOD = `
fish: fish
fish-fillet: salmon, cod
shrimp: shrimp
`;
