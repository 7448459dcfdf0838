export const OTHER = `
clothes: socks
`;
