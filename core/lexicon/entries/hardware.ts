export const HARDWARE = `
screw: screws, nails
`;
