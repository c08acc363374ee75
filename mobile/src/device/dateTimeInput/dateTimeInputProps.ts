export interface DateTimeInputProps {
  mode: "date" | "time";
  /** "YYYY-MM-DD" for a date and "HH:mm" for a time. Neither has a zone. */
  value: string;
  onChange: (value: string) => void;
  label: string;
  locale: string;
}
