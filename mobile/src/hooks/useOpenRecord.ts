import { useNavigation } from "@react-navigation/native";
import {
  eventCollection,
  mealSlotCollection,
  noteCollection,
  recipeCollection,
  redemptionCollection,
  reminderCollection,
  rewardCollection,
  shoppingItemCollection,
  taskCollection,
  type RecordLink,
} from "@wrenhouse/domain";

/** Returns a function that opens a record's screen: for notifications, search results and the assistant's answers. */
export function useOpenRecord(): (link: RecordLink) => void {
  const navigation = useNavigation();
  return ({ collectionName, recordId, originalDay }) => {
    switch (collectionName) {
      case eventCollection.name:
        return navigation.navigate("EventDetail", {
          eventId: recordId,
          originalDay: originalDay ?? undefined,
        });
      case taskCollection.name:
        return navigation.navigate("TaskDetail", { taskId: recordId });
      case reminderCollection.name:
        return navigation.navigate("ReminderDetail", { reminderId: recordId });
      case noteCollection.name:
        return navigation.navigate("NoteEditor", { noteId: recordId });
      case recipeCollection.name:
        return navigation.navigate("RecipeDetail", { recipeId: recordId });
      case shoppingItemCollection.name:
        return navigation.navigate("ShoppingList");
      case mealSlotCollection.name:
        return navigation.navigate("Tabs", { screen: "Meals" }, { pop: true });
      case rewardCollection.name:
        return navigation.navigate("Rewards");
      case redemptionCollection.name:
        return navigation.navigate("NeedsYou");
    }
  };
}
