import type { AnswerLink } from "@wrenhouse/domain";
import { Icon } from "@wrenhouse/ui";
import { Chip } from "../../controls/Chip";
import { Row } from "../../components/layout";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { DRAFT_PRESENTERS } from "../drafts/presenters";

export function AnswerLinks({ links }: { links: AnswerLink[] }) {
  const openRecord = useOpenRecord();
  return (
    <Row isWrapping>
      {links.map((link, index) => (
        <Chip
          key={index}
          role="button"
          label={link.label}
          leading={<Icon name={DRAFT_PRESENTERS[link.kind]?.icon ?? "open-outline"} size={18} />}
          onPress={() => openRecord(link)}
        />
      ))}
    </Row>
  );
}
