import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE recipes (${RECORD_COLUMNS},
  title TEXT NOT NULL,
  servings INTEGER NOT NULL,
  ingredients TEXT NOT NULL,
  steps TEXT NOT NULL,
  source_url TEXT,
  origin TEXT NOT NULL,
  photo_path TEXT
) STRICT;
CREATE INDEX recipes_by_change ON recipes (family_id, change_number);

CREATE TABLE meal_slots (${RECORD_COLUMNS},
  date TEXT NOT NULL,
  meal TEXT NOT NULL,
  recipe_id TEXT,
  note TEXT,
  servings INTEGER
) STRICT;
CREATE INDEX meal_slots_by_change ON meal_slots (family_id, change_number);
CREATE UNIQUE INDEX meal_slots_by_date ON meal_slots (family_id, date, meal);

CREATE TABLE shopping_items (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  qty REAL,
  unit TEXT,
  aisle TEXT,
  checked INTEGER NOT NULL,
  cleared INTEGER NOT NULL,
  from_recipe_ids TEXT NOT NULL,
  plan TEXT
) STRICT;
CREATE INDEX shopping_items_by_change ON shopping_items (family_id, change_number);

CREATE TABLE aisle_corrections (${RECORD_COLUMNS},
  food_key TEXT NOT NULL,
  aisle TEXT NOT NULL
) STRICT;
CREATE INDEX aisle_corrections_by_change ON aisle_corrections (family_id, change_number);
`;
