import { DEFAULT_REWARD_EMOJI, rewardCollection, type FieldsOf } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { SingleChoiceField } from "../../components/form/ChoiceFields";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { RecordEditor } from "../../components/form/RecordEditor";
import { SwitchField } from "../../components/form/SwitchField";
import { IntegerField, TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import type { ScreenProps } from "../../routeParams";

type RewardFields = FieldsOf<typeof rewardCollection>;

const BLANK_REWARD: RewardFields = {
  name: "",
  emoji: DEFAULT_REWARD_EMOJI,
  cost: 20,
  stock: null,
  active: true,
};

const EMOJI_BY_LABEL = {
  Gift: DEFAULT_REWARD_EMOJI,
  Treat: "🍦",
  Meal: "🍕",
  Movie: "🎬",
  Game: "🎮",
  Book: "📚",
  Toy: "🧸",
  Bedtime: "🌙",
  Sport: "⚽",
  Outing: "🎢",
  Camp: "⛺",
  Money: "💰",
};
const EMOJI_OPTIONS = Object.entries(EMOJI_BY_LABEL).map(([label, emoji]) => ({
  value: emoji,
  label,
  leading: (
    <Text variant="heading" aria-hidden>
      {emoji}
    </Text>
  ),
}));

function RewardForm({ frame, initialValues, onSubmit }: RecordFormProps<RewardFields>) {
  const form = useSchemaForm(rewardCollection.fieldsSchema, { ...BLANK_REWARD, ...initialValues }, onSubmit);
  const { control } = form;
  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={control} name="name" label="Name" autoFocus={!initialValues.name} />
      <IntegerField control={control} name="cost" label="Cost in points" />
      <IntegerField control={control} name="stock" label="How many there are" placeholder="No limit" />
      <SingleChoiceField control={control} name="emoji" label="Picture" options={EMOJI_OPTIONS} />
      <SwitchField
        control={control}
        name="active"
        label="Available"
        hint="Turn off to hide it from children."
      />
    </FormScreen>
  );
}

export function RewardEditorScreen({ route }: ScreenProps<"RewardEditor">) {
  return (
    <RecordEditor
      collection={rewardCollection}
      recordId={route.params.rewardId}
      noun="reward"
      Form={RewardForm}
      isDeletable
    />
  );
}
