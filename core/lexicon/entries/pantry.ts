export const PANTRY = `
pasta: pasta, spaghetti, mac and cheese
rice: rice
beans: beans, black beans
oil: oil, olive oil, vinegar
ketchup: ketchup, mustard
jar: mayonnaise, pickles, salsa
soup: soup, chicken noodle soup
can: tuna
nut-butter: peanut butter
jam: jam
honey: honey
`;
