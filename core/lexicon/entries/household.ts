export const HOUSEHOLD = `
toilet-paper: toilet paper
paper-towel: paper towels
dish-soap: dish soap
detergent: detergent, laundry detergent
trash-bag: trash bags
battery: batteries
`;
