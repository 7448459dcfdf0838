export const PETS = `
dog-bone: dog food
cat: cat food, cat litter
`;
