export const DAIRY = `
milk: milk, oat milk, almond milk, whole milk
eggs: eggs
cheese: cheese, cheddar, cream cheese, parmesan
butter: butter, unsalted butter
yogurt: yogurt, greek yogurt
cream: cream, sour cream, half and half
`;
