export const PHARMACY = `
pills: ibuprofen, aspirin
`;
