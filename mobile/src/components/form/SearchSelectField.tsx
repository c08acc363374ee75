import { createTextMatcher, normalizeForSearch } from "@wrenhouse/domain";
import { Icon } from "@wrenhouse/ui";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { ListCard, ListRow } from "../ListCard";
import { TextBox } from "../TextBox";
import { Field, useField, type FieldProps } from "./Field";

const MAX_MATCH_COUNT = 12;

export interface SearchOption {
  value: string;
  label: string;
  detail: string;
  /** Further words that find this option. */
  keywords?: string;
}

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  placeholder: string;
  options: readonly SearchOption[];
  describeValue: (value: string) => SearchOption;
}

function findMatches(options: readonly SearchOption[], query: string): SearchOption[] {
  const isMatch = createTextMatcher(query);
  const shownMatches = options.filter(({ label, detail }) =>
    isMatch(normalizeForSearch(`${label} ${detail}`)),
  );
  const keywordMatches = options.filter(({ keywords = "" }) => isMatch(normalizeForSearch(keywords)));
  return [...new Set([...shownMatches, ...keywordMatches])].slice(0, MAX_MATCH_COUNT);
}

/** Picks one of many options by typing part of its name. */
export function SearchSelectField<Values extends FieldValues>(props: Props<Values>) {
  const { value, setValue, error } = useField<Values, string>(props);
  const [query, setQuery] = useState<string>();
  const selectedOption = props.describeValue(value);

  if (query === undefined) {
    return (
      <Field label={props.label} hint={props.hint} error={error}>
        <ListCard>
          <ListRow
            title={selectedOption.label}
            detail={selectedOption.detail}
            trailing={<Icon name="chevron-down" size={18} color="secondary" />}
            onPress={() => setQuery("")}
          />
        </ListCard>
      </Field>
    );
  }

  function selectOption(option: SearchOption) {
    setValue(option.value);
    setQuery(undefined);
  }

  const matches = query.trim() === "" ? [selectedOption] : findMatches(props.options, query);
  return (
    <Field label={props.label} hint={matches.length === 0 ? "Nothing matches. Try another name." : undefined}>
      <TextBox
        label={props.placeholder}
        placeholder={props.placeholder}
        value={query}
        onChangeText={setQuery}
        autoFocus
        autoCorrect={false}
      />
      {matches.length > 0 && (
        <ListCard>
          {matches.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              detail={option.detail}
              trailing={option.value === value && <Icon name="checkmark" />}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListCard>
      )}
    </Field>
  );
}
