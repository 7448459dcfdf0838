export const BABY = `
diaper: diapers
`;
