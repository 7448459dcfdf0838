export const PRODUCE = `
apple: apples, fruit
banana: bananas
orange: oranges
lemon: lemons
lime: limes
grapes: grapes
strawberry: strawberries
blueberries: blueberries, berries, raspberries
avocado: avocados
tomato: tomatoes, cherry tomatoes
potato: potatoes
sweet-potato: sweet potatoes
onion: onions, shallots, red onions
spring-onion: spring onions, green onions, leeks
garlic: garlic
ginger: ginger
carrot: carrots
broccoli: broccoli
lettuce: lettuce, salad
leafy-greens: spinach, kale
herbs: basil, parsley, cilantro, thyme, rosemary, mint
cucumber: cucumbers, zucchini
bell-pepper: peppers, bell peppers
corn: corn
peas: peas, green beans
mushroom: mushrooms
celery: celery
`;
