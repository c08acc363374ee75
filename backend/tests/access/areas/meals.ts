export const access = {
  "GET /recipes": "member",
  "POST /recipes": "adult",
  "PATCH /recipes/:id": "adult",
  "DELETE /recipes/:id": "adult",
  "POST /recipes/import": "adult",
  "POST /recipes/ideas": "adult",
  "GET /meal-slots": "member",
  "POST /meal-slots": "adult",
  "PATCH /meal-slots/:id": "adult",
  "DELETE /meal-slots/:id": "adult",
  "GET /shopping-items": "member",
  "POST /shopping-items": "adult",
  "PATCH /shopping-items/:id": "adult",
  "DELETE /shopping-items/:id": "adult",
  "POST /shopping-items/from-week": "adult",
  "POST /shopping-items/clear": "adult",
  "GET /aisle-corrections": "member",
};

export const bodies = {
  "POST /recipes": { title: "Pancakes", ingredients: ["2 eggs"] },
  "POST /meal-slots": { date: "2027-03-10", meal: "dinner", note: "Leftovers" },
  "POST /shopping-items": { name: "milk" },
};

const createRecordAt = (path) => async (parent) => (await parent.post(path, bodies[`POST ${path}`])).id;

export const records = {
  recipes: createRecordAt("/recipes"),
  "meal-slots": createRecordAt("/meal-slots"),
  "shopping-items": createRecordAt("/shopping-items"),
  async "aisle-corrections"(parent) {
    await parent.patch(`/shopping-items/${await records["shopping-items"](parent)}`, { aisle: "Pantry" });
    return (await parent.list("/aisle-corrections"))[0].id;
  },
};
