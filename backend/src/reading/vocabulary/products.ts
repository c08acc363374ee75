import { isKnownProduct, listPhrases, toFoodTerms } from "@wrenhouse/domain";
import { createWordSet, splitWords } from "../text";

/** Products that are named in the singular. In a list with no commas, one of these or a plural ends an item. */
export const UNCOUNTED_PRODUCTS =
  createWordSet(`applesauce, asparagus, bacon, basil, beef, beer, bleach, bread,
  broccoli, broth, butter, cabbage, candy, cantaloupe, cauliflower, celery, cereal, cheddar, cheese, chicken, chocolate,
  cilantro, cinnamon, cleaner, cocoa, cod, coffee, conditioner, coriander, corn, cream, creamer, cucumber, cumin,
  deodorant, detergent, dough, dressing, feta, fish, floss, flour, foil, food, fruit, garlic, ginger, glue, granola,
  guacamole, gum, ham, honey, hummus, ibuprofen, jam, jelly, juice, kale, ketchup, lamb, lemonade, lettuce, liquid,
  litter, lotion, margarine, mayo, mayonnaise, meat, medicine, milk, mince, mix, mouthwash, mozzarella, mustard, nutella,
  oatmeal, oil, oregano, paper, paprika, paracetamol, parmesan, parsley, pasta, paste, pepper, pepperoni, pesto,
  pineapple, popcorn, pork, powder, quinoa, ranch, rice, ricotta, roll, salad, salami, salmon, salsa, salt, sanitizer,
  sauce, sausage, seltzer, shampoo, shrimp, soap, soda, softener, soup, spaghetti, spinach, spray, squash, steak, stock,
  sugar, sunscreen, syrup, tape, tea, tofu, toothpaste, tuna, turkey, tylenol, vinegar, wash, water, watermelon, wine,
  wrap, yeast, yoghurt, yogurt, zucchini`);

/** Nouns that continue the singular product before them: "chicken broth", "coffee filters". */
export const PRODUCT_FORMS =
  createWordSet(`bags, balls, bars, bites, bits, bottles, boxes, breast, breasts, broth, buns,
  cakes, chops, cleaner, cloves, cones, creamer, crumbs, cubes, cups, dough, dressing, drumsticks, extract, fillets,
  filter, filters, fingers, flakes, food, jerky, legs, loin, mince, mix, nuggets, paste, patties, plates, pods, pouches,
  powder, refills, rolls, sauce, seasoning, seeds, sheets, shells, slices, soup, spray, starch, sticks, stock, tablets,
  tabs, tenders, tenderloin, thighs, towel, towels, tubes, wings`);

/** Neighboring words that belong to one product although each could be a product or end one. */
export const COMPOUND_PRODUCTS = createWordSet(`cream cheese, cheddar cheese, feta cheese, mozzarella cheese,
  parmesan cheese, ricotta cheese, chocolate milk, chocolate chips, chocolate chip, chocolate syrup, chocolate ice,
  coffee beans, corn tortillas, corn chips, corn syrup, flour tortillas, garlic bread, garlic salt, rice vinegar,
  rice noodles, wine vinegar, fruit snacks, fruit salad, fruit juice, chicken noodle, chicken sausage, turkey bacon,
  paper napkins, brussels sprouts, pepper jack, butter lettuce, bread flour, honey mustard, pineapple juice, ginger ale,
  sports drinks, salad greens, pepperoni pizza, cheese pizza, cheese crackers, mac and cheese, macaroni and cheese,
  half and half, salt and vinegar, sweet and sour, pork and beans, cookies and cream`);

const DISHES = createWordSet(`bolognese, burgers, burritos, casserole, chili, chilli, curry, dumplings,
  enchiladas, fajitas, fry, hamburgers, kebabs, lasagna, lasagne, leftovers, meatballs, meatloaf, nachos, omelets,
  omelettes, paella, pancakes, pie, pizza, quesadillas, quiche, ramen, ravioli, ribs, risotto, roast, sandwiches, stew,
  sushi, tacos, takeaway, takeout, toast, wraps, ziti`);

/** Whether `text` holds the name of anything that has an aisle. */
export function namesProduct(text: string): boolean {
  return listPhrases(toFoodTerms(text)).some(isKnownProduct);
}

export function namesDish(text: string): boolean {
  const lastWord = splitWords(text).at(-1)?.folded ?? "";
  return DISHES.has(lastWord) || namesProduct(PRODUCT_FORMS.has(lastWord) ? text : lastWord);
}
