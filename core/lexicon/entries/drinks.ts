export const DRINKS = `
water: water, sparkling water
juice: juice, orange juice, apple juice
soda: soda, 7 Up, Coke
coffee: coffee
tea: tea
`;
