export const STATIONERY = `
tape: tape
glue: glue
`;
