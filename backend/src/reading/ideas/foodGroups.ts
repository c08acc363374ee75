/** A kind of food that a note can exclude. Every list is comma-separated. */
interface FoodGroup {
  /** The words for the group in a note, besides its key. */
  aliases?: string;
  /** Foods that are, or usually contain, this food. In doubt a food is listed, because a miss can do harm. */
  members?: string;
  /** Phrases that name a member but do not contain the food. */
  exceptions?: string;
  subgroups?: string[];
}

const PASTA_SHAPES = `bucatini, farfalle, fettuccine, fusilli, lasagna, linguine, macaroni, orecchiette, orzo,
  pappardelle, penne, ravioli, rigatoni, rotini, spaghetti, tagliatelle, tortellini, ziti`;

export const FOOD_GROUPS: Record<string, FoodGroup> = {
  peanuts: { members: "groundnut, satay, mixed nuts, nut butter, pad thai, kung pao, trail mix" },
  nuts: {
    // A note that names one nut excludes them all, because foods such as pesto do not say which they contain.
    aliases:
      "tree nuts, almonds, brazil nuts, cashews, hazelnuts, macadamias, pecans, pine nuts, pistachios, walnuts",
    members: `amaretti, amaretto, baklava, chestnut, dukkah, filbert, frangipane, gianduja, granola, korma,
      macaron, marzipan, muesli, nougat, nutella, pesto, pignoli, pinenut, praline, romesco`,
    exceptions: "water chestnut",
    subgroups: ["peanuts"],
  },
  cheese: {
    members: `alfredo, asiago, brie, burrata, caesar dressing, camembert, cheddar, cheesecake, cheesy, chevre,
      colby, comte, cotija, edam, emmental, feta, fontina, gorgonzola, gouda, grana padano, gruyere, halloumi,
      havarti, manchego, mascarpone, monterey jack, mozzarella, muenster, paneer, parmesan, parmigiano,
      pecorino, pepper jack, pesto, provolone, queso, ravioli, ricotta, romano, roquefort, stilton, taleggio,
      tortellini`,
    exceptions: "vegan cheese",
  },
  dairy: {
    aliases: "milk, cows milk, lactose",
    members: `bechamel, brioche, butter, buttercream, buttered, buttermilk, casein, chocolate, cream, crema,
      creme, croissant, custard, gelato, ghee, half and half, hollandaise, kefir, labneh, milkshake, naan,
      nutella, pastry, quark, raita, ranch, skyr, tzatziki, whey, yogurt`,
    exceptions: `almond butter, almond milk, butter bean, butter lettuce, cocoa butter, coconut cream, coconut milk,
      coconut yogurt, cream of tartar, nut butter, oat milk, peanut butter, rice milk, soy milk, vegan butter`,
    subgroups: ["cheese"],
  },
  eggs: {
    members: `aioli, brioche, caesar dressing, carbonara, challah, custard, eggnog, fresh pasta, frittata,
      gnocchi, hollandaise, mayo, mayonnaise, meringue, omelet, omelette, quiche, ranch, ravioli,
      tartar sauce, tortellini, yolk`,
  },
  pasta: { members: PASTA_SHAPES, exceptions: "spaghetti squash" },
  gluten: {
    aliases: "wheat",
    members: `bagel, baguette, barley, beer, biscuit, bread, breadcrumb, breaded, brioche, bulgur, bun, cake,
      cereal, challah, ciabatta, cookie, couscous, cracker, croissant, crouton, crust, dinner roll, dough,
      dumpling, farro, filo, flatbread, flour, freekeh, gnocchi, granola, hoisin, malt, muffin, naan, noodle,
      oat, oyster sauce, pancake, panko, pastry, phyllo, pita, pitta, pizza, pretzel, ramen, rye, seitan,
      semolina, sourdough, soy sauce, spelt, stuffing, teriyaki, toast, tortilla, udon, waffle, wholemeal,
      wholewheat, wonton, wrap`,
    exceptions: `almond flour, chickpea flour, coconut flour, corn flour, corn tortilla, plastic wrap, rice flour,
      rice noodle, tortilla chip`,
    subgroups: ["pasta"],
  },
  soy: { aliases: "soya", members: "edamame, hoisin, miso, soybean, tamari, tempeh, teriyaki, tofu" },
  sesame: { members: "burger bun, dukkah, halva, hoisin, hummus, tahini, zaatar" },
  fish: {
    members: `anchovy, bass, bonito, branzino, bream, caesar dressing, catfish, cod, dashi, fishcake,
      flounder, haddock, hake, halibut, herring, kipper, mackerel, mahi, monkfish, perch, plaice, pollock,
      salmon, sardine, seabass, snapper, sole, swordfish, tilapia, trout, tuna, whitefish, worcestershire`,
  },
  anchovies: { members: "caesar dressing, fish sauce, puttanesca, tapenade, worcestershire" },
  shellfish: {
    members:
      "calamari, clam, crab, crabmeat, crawfish, crayfish, lobster, mussel, octopus, oyster, scallop, squid",
    exceptions: "oyster mushroom",
    subgroups: ["shrimp"],
  },
  shrimp: { aliases: "prawns", members: "scampi, thai curry paste" },
  seafood: { subgroups: ["fish", "shellfish"] },
  pork: {
    members: `andouille, bacon, bratwurst, chorizo, frankfurter, gammon, gelatin, gelatine, guanciale, ham,
      hot dog, kielbasa, lard, lardon, marshmallow, mortadella, pancetta, pepperoni, prosciutto, salami,
      sausage, sparerib`,
    exceptions: "chicken sausage, turkey bacon, turkey sausage",
  },
  beef: {
    members:
      "bolognese, brisket, chuck, hamburger, oxtail, pastrami, ribeye, short rib, sirloin, steak, suet, veal",
  },
  lamb: { members: "mutton" },
  "red meat": {
    members: "bison, meatball, meatloaf, mince, rabbit, venison",
    exceptions: "mince the",
    subgroups: ["pork", "beef", "lamb"],
  },
  poultry: { members: "chicken, drumstick, duck, goose, hen, quail, turkey" },
  meat: { members: "bone broth, liver", subgroups: ["red meat", "poultry"] },
  alcohol: {
    members:
      "ale, beer, bourbon, brandy, cognac, liqueur, marsala, mirin, port, rum, sake, sherry, stout, tequila, vermouth, vodka, whiskey, wine",
  },
  "spicy food": {
    aliases: "spicy, spice, hot food",
    members: `cayenne, chili, chipotle, curry paste, gochujang, habanero, harissa, hot sauce, jalapeno,
      kimchi, pepper flakes, sambal, serrano, sriracha, tabasco, wasabi`,
  },
  beans: {
    aliases: "legumes, pulses",
    members: "cannellini, chickpea, dal, edamame, falafel, hummus, lentil",
  },
  mushrooms: { members: "chanterelle, cremini, porcini, portobello, shiitake" },
  onions: { members: "chive, leek, salsa, scallion, shallot" },
  garlic: { members: "aioli, hummus, marinara, pesto" },
  tomatoes: { members: "barbecue sauce, ketchup, marinara, passata, pizza sauce, salsa" },
  corn: { members: "cornflour, cornmeal, cornstarch, grits, polenta, popcorn, sweetcorn, taco shell" },
  citrus: { members: "clementine, grapefruit, lemon, lime, orange" },
  mustard: { members: "dijon" },
  olives: { members: "kalamata, tapenade", exceptions: "olive oil" },
  peppers: { aliases: "bell peppers, capsicum", exceptions: "black pepper, salt and pepper, white pepper" },
  cilantro: { aliases: "coriander" },
  eggplant: { aliases: "aubergine" },
  zucchini: { aliases: "courgette" },
};

/** The foods that each diet excludes, by the words for that diet. */
export const DIETS: Record<string, string[]> = {
  "vegetarian, meatless": ["meat", "seafood"],
  "vegan, plant based": ["meat", "seafood", "dairy", "eggs", "honey"],
  "pescatarian, pescetarian": ["meat"],
  "celiac, coeliac, gf": ["gluten"],
  halal: ["pork", "alcohol"],
  mild: ["spicy food"],
};
