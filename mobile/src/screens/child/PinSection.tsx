import { useNavigation } from "@react-navigation/native";
import { canManagePin, isAdult } from "@wrenhouse/domain";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";

export function PinSection() {
  const navigation = useNavigation();
  const { members, currentMember } = useHousehold();
  if (members.every(isAdult)) return null;
  return (
    <Section title="Child mode">
      <ListCard>
        {members
          .filter((member) => canManagePin(currentMember, member))
          .map(({ id, displayName, hasPin }) => (
            <ListRow
              key={id}
              title={id === currentMember.id ? "Your PIN" : `${displayName}'s PIN`}
              detail={hasPin ? "Set" : "Not set"}
              leading={
                <IconTile icon={hasPin ? "lock-closed" : "lock-open"} tone={hasPin ? "accent" : "neutral"} />
              }
              onPress={() => navigation.navigate("PinEditor", { memberId: id })}
            />
          ))}
      </ListCard>
    </Section>
  );
}
