export const MEAT = `
steak: beef, steak, pork, pork chops, lamb
chicken: chicken, chicken breasts, turkey
sausage: sausages, hot dogs
bacon: bacon
mince: ground beef
`;
