import type { AiServerKind } from "@wrenhouse/domain";
import { Text, type IconName } from "@wrenhouse/ui";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { Section } from "../../components/Section";

interface Disclosure {
  title: string;
  rows: { icon: IconName; title: string; detail: string }[];
}

const DISCLOSURES: Record<AiServerKind, Disclosure> = {
  model: {
    title: "What is sent for reading",
    rows: [
      {
        icon: "camera",
        title: "Captured photos and email",
        detail: "Each picture, the text of forwarded email, and your members' names",
      },
      {
        icon: "chatbubble-ellipses",
        title: "Unclear requests",
        detail:
          "What anyone told the assistant, children too. With a question, the notes and plans that person can see.",
      },
      {
        icon: "restaurant",
        title: "Requests for meal ideas",
        detail: "Dietary notes, and what's in the house",
      },
    ],
  },
  image: {
    title: "What is sent for artwork",
    rows: [{ icon: "color-palette", title: "Album photos", detail: "Only the ones you turn into artwork" }],
  },
};

/** Says which of the family's data goes to one AI server. */
export function AiServerSection({ kind, host }: { kind: AiServerKind; host: string }) {
  const { title, rows } = DISCLOSURES[kind];
  return (
    <Section title={title}>
      <ListCard>
        {rows.map(({ icon, ...row }) => (
          <ListRow key={row.title} {...row} leading={<IconTile icon={icon} />} />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary">
        This goes to {host}. Whoever runs that server can see it.
      </Text>
    </Section>
  );
}
