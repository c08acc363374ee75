import { MAX_INGREDIENT_LENGTH, parseShoppingLines } from "@wrenhouse/domain";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@wrenhouse/ui";
import { useRef, useState } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { IconButton } from "../../controls/IconButton";
import { TextBox } from "../../components/TextBox";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { showErrorToast } from "../../toasts";
import { useShoppingActions } from "./useShoppingActions";

export function AddItemBox() {
  const { addItem } = useShoppingActions();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  useDiscardConfirmation(text.trim() !== "");

  async function addTypedItems() {
    // The box empties first, so that the next item can be typed while this one is stored.
    setText("");
    inputRef.current?.focus();
    try {
      for (const amount of parseShoppingLines(text)) await addItem(amount);
    } catch (error) {
      setText(text);
      showErrorToast(error);
    }
  }

  return (
    <View style={styles.box}>
      <TextBox
        ref={inputRef}
        label="Add an item"
        placeholder="Add an item, like “2 lb apples”"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void addTypedItems()}
        blurOnSubmit={false}
        returnKeyType="done"
        autoCapitalize="none"
        maxLength={MAX_INGREDIENT_LENGTH}
        style={styles.input}
      />
      <View style={styles.button}>
        <IconButton icon="add" label="Add to the list" onPress={addTypedItems} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: { paddingLeft: MIN_TOUCH_SIZE + SPACING.xs, borderRadius: RADIUS.card },
  button: { position: "absolute", left: SPACING.xs },
});
