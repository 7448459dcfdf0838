export const PETS = `
dog-bone: dog food, dry dog food, wet dog food, puppy food, dog treats, puppy treats, dog biscuits, dog bones,
  dog chews, dog toys, chew toys, squeaky toys, rawhide, bully sticks, pig ears, dental chews, dental sticks,
  training treats, pill pockets, leash, dog leash, dog lead, dog collar, collar, harness, dog bed, dog crate, kennel,
  dog shampoo, poop bags, poo bags, dog poop bags, dog poo bags, dog waste bags, puppy pads, pee pads, pooper scooper,
  Milk-Bones, Greenies, Dentastix, Pedigree, Kong, Nylabone, Beggin' Strips, Bonio, Beneful, Alpo, dog kibble,
  dog toothpaste, dog brush, dog coat, dog tag, dog bags, doggy bags, training pads, chew sticks, chew bones,
  antler chews, muzzle, clicker
cat: cat food, dry cat food, wet cat food, kitten food, cat treats, cat biscuits, cat litter, kitty litter, litter,
  clumping litter, litter box, litter tray, litter liners, litter scoop, catnip, cat grass, cat toys, cat tree,
  cat flap, scratching post, hairball remedy, Fancy Feast, Friskies, Meow Mix, Whiskas, Felix, Sheba, Temptations,
  Dreamies, Churu, Tidy Cats, Fresh Step, Catsan, 9Lives, cat kibble, cat pouches, cat milk, cat collar, cat bed,
  cat carrier, cat scratcher, kitten milk, litter deodorizer, litter mat
pet-bowl: pet food, kibble, pet treats, pet supplies, pet shampoo, pet wipes, pet carrier, pet bedding, dog bowl,
  flea treatment, flea medicine, flea collar, flea and tick treatment, flea and tick medicine, tick remover, wormer,
  dewormer, worming tablets, heartworm pills, rabbit food, hamster food, hamster bedding, guinea pig food, ferret food,
  turtle food, chicken feed, horse feed, hay, timothy hay, wood shavings, sawdust, mealworms, crickets, Purina, Iams,
  Royal Canin, Blue Buffalo, Science Diet, Frontline, animal feed, pet care, flea drops, flea spray, flea shampoo,
  flea comb, tick collar, hamster wheel, gerbil food, rat food, chinchilla food, tortoise food, reptile food,
  chick feed, layer pellets, salt lick, straw bedding, heat lamp
fish: fish food, fish flakes, goldfish food, fish tank, aquarium, aquarium filter, aquarium gravel, water conditioner,
  algae wafers, bloodworms
seeds: bird seed, birdseed, bird food, wild bird food, parrot food, budgie seed, millet spray, cuttlebone, suet cakes,
  fat balls, bird cage
`;
