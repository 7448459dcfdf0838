export const SEAFOOD = `
fish: fish, seafood, fresh fish, whole fish, trout, rainbow trout, sea trout, sea bass, seabass, bass, striped bass,
  branzino, sea bream, bream, dorade, snapper, red snapper, mackerel, herring, pickled herring, rollmops, kippers,
  fresh sardines, fresh anchovies, whitebait, sprats, smelt, mullet, red mullet, perch, pike, walleye, zander, carp,
  catfish, pomfret, milkfish, bluefish, john dory, eel, unagi, smoked mackerel, smoked trout, black sea bass,
  chilean sea bass, whole snapper, steelhead, steelhead trout, brook trout, lake trout, kingfish, king mackerel,
  amberjack, bonito, porgy, croaker, gurnard, rohu, hilsa, pompano, sturgeon, shad, oily fish, smoked fish, fish bones,
  fish heads
fish-fillet: salmon, salmon fillets, salmon filets, salmon steaks, atlantic salmon, sockeye, sockeye salmon,
  coho salmon, king salmon, wild salmon, smoked salmon, lox, gravlax, cod, cod fillets, cod loin, black cod, salt cod,
  saltfish, bacalao, haddock, haddock fillets, smoked haddock, halibut, halibut fillets, hake, pollock, coley, whiting,
  plaice, sole, dover sole, lemon sole, flounder, turbot, tilapia, tilapia fillets, basa, swai, barramundi, mahi mahi,
  grouper, monkfish, swordfish, swordfish steaks, rockfish, sablefish, arctic char, orange roughy, yellowtail, hamachi,
  skate, ahi, ahi tuna, tuna steaks, fresh tuna, yellowfin tuna, white fish, whitefish, fish fillets, fish pie mix,
  fish cakes, fishcakes, fish balls, caviar, roe, salmon roe, tobiko, masago, sea bass fillets, trout fillets,
  mackerel fillets, snapper fillets, red snapper fillets, catfish fillets, sole fillets, flounder fillets, hake fillets,
  pollock fillets, plaice fillets, white fish fillets, cod filets, halibut steaks, monkfish tail, skate wings,
  hot smoked salmon, salmon side, salmon burgers, lingcod, pangasius, hoki, brill, wahoo, marlin, redfish, ikura,
  bottarga, cod roe
shrimp: shrimp, jumbo shrimp, raw shrimp, cooked shrimp, shrimp cocktail, prawns, king prawns, tiger prawns,
  prawn cocktail, langoustines, crawfish, crayfish, squid, calamari, octopus, cuttlefish, seafood mix, large shrimp,
  peeled shrimp, bay shrimp, rock shrimp, brown shrimp, raw prawns, cooked prawns, jumbo prawns, crawfish tails,
  squid rings, squid tubes, baby squid, baby octopus, mixed seafood
crab: crab, crab meat, crabmeat, lump crabmeat, lump crab meat, crab legs, crab claws, crab cakes, crab sticks,
  imitation crab, king crab, snow crab, blue crab, dungeness crab, soft-shell crabs, surimi, lobster, lobster tails,
  dressed crab, stone crab, lobster meat, seafood sticks
shellfish: shellfish, clams, littleneck clams, manila clams, razor clams, mussels, oysters, scallops, sea scallops,
  bay scallops, cockles, whelks, abalone, conch, sea urchin, escargots, cherrystone clams, steamer clams, quahogs,
  king scallops, queen scallops, winkles, geoduck
`;
