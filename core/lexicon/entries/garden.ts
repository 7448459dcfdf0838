export const GARDEN = `
soil: potting soil
`;
