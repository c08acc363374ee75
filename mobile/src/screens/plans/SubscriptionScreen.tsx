import {
  connectionCollection,
  dashboardCollection,
  formatDay,
  getMonthStart,
  photoCollection,
  PLAN_LIMITS,
} from "@wrenhouse/domain";
import { Pill, Text } from "@wrenhouse/ui";
import { ListCard, ListRow } from "../../components/ListCard";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useMonthlyAllowance } from "../../hooks/usePlan";
import { useRecords } from "../../hooks/useRecords";
import { PremiumOffer } from "./PremiumOffer";

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

interface UsageProps {
  title: string;
  detail?: string;
  usedCount: number;
  maximum: number;
  formatAmount?: (amount: number) => string;
}

function formatByteSize(byteCount: number, locale: string): string {
  if (byteCount < GIGABYTE) return `${Math.ceil(byteCount / MEGABYTE)} MB`;
  return `${(byteCount / GIGABYTE).toLocaleString(locale, { maximumFractionDigits: 2 })} GB`;
}

function UsageRow({ title, detail, usedCount, maximum, formatAmount = String }: UsageProps) {
  if (maximum === 0) return <ListRow title={title} trailing={<Pill label="Premium" tone="accent" />} />;
  const label =
    maximum === Infinity
      ? `${formatAmount(usedCount)} · No limit`
      : `${formatAmount(usedCount)} of ${formatAmount(maximum)}`;
  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={<Pill label={label} tone={usedCount >= maximum ? "warning" : "neutral"} />}
    />
  );
}

export function SubscriptionScreen() {
  const { plan, locale } = useHousehold().family;
  const limits = PLAN_LIMITS[plan];
  const albumBytes = useRecords(photoCollection).reduce((total, photo) => total + photo.byteSize, 0);
  const renewalDay = formatDay(getMonthStart(useToday(), 1), locale, "monthAndDay");
  return (
    <Screen title="Subscription">
      <Section title={plan === "premium" ? "Your family has Premium" : "Your family is on the free plan"}>
        <ListCard>
          <UsageRow
            title="Assistant actions"
            detail="Voice, photos and emails this month"
            {...useMonthlyAllowance("aiActions")}
          />
          <UsageRow title="Artworks" detail="This month" {...useMonthlyAllowance("artworks")} />
          <UsageRow
            title="Album"
            usedCount={albumBytes}
            maximum={limits.albumBytes}
            formatAmount={(byteCount) => formatByteSize(byteCount, locale)}
          />
          <UsageRow
            title="Connected calendars"
            usedCount={useRecords(connectionCollection).length}
            maximum={limits.connections}
          />
          <UsageRow
            title="Wall screens"
            usedCount={useRecords(dashboardCollection).length}
            maximum={limits.dashboards}
          />
        </ListCard>
        <Text variant="caption" color="secondary">
          Monthly counts start again on {renewalDay}. Adding things by hand is never limited.
        </Text>
      </Section>
      {plan === "free" && <PremiumOffer />}
    </Screen>
  );
}
