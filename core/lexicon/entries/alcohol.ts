export const ALCOHOL = `
beer: beer
wine: wine, red wine, white wine
`;
