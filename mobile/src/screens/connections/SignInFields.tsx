import type { CaldavSignIn, FeedSignIn } from "@wrenhouse/domain";
import { useFormContext } from "react-hook-form";
import { Field, useField } from "../../components/form/Field";
import { TextField } from "../../components/form/TextField";
import { SegmentedControl } from "../../controls/SegmentedControl";

const ICLOUD_URL = "https://caldav.icloud.com";
const CALDAV_SERVICES = [
  {
    value: ICLOUD_URL,
    label: "iCloud",
    passwordHint: "Make one at account.apple.com, under Sign-In and Security.",
  },
  {
    value: "https://caldav.fastmail.com",
    label: "Fastmail",
    passwordHint: "Make one in Fastmail's settings, under Privacy & Security.",
  },
];
const SERVICE_OPTIONS = [...CALDAV_SERVICES, { value: "", label: "Other" }];
const VERBATIM_INPUT = { autoCapitalize: "none", autoCorrect: false } as const;

export const BLANK_SIGN_INS: { ics_feed: FeedSignIn; caldav: CaldavSignIn } = {
  ics_feed: { provider: "ics_feed", url: "" },
  caldav: { provider: "caldav", url: ICLOUD_URL, username: "", password: "" },
};

export function FeedSignInFields() {
  const { control } = useFormContext<FeedSignIn>();
  return (
    <TextField
      {...VERBATIM_INPUT}
      control={control}
      name="url"
      label="Link"
      placeholder="https:// or webcal://"
      hint="Look for Subscribe or iCal on its web page."
      inputMode="url"
      autoFocus
    />
  );
}

export function CaldavSignInFields() {
  const { control } = useFormContext<CaldavSignIn>();
  const { value: url, setValue: setUrl, error } = useField<CaldavSignIn, string>({ control, name: "url" });
  const service = CALDAV_SERVICES.find(({ value }) => value === url);
  return (
    <>
      <Field label="Service" error={service && error}>
        <SegmentedControl
          label="Service"
          options={SERVICE_OPTIONS}
          value={service?.value ?? ""}
          onChange={setUrl}
        />
      </Field>
      {!service && (
        <TextField
          {...VERBATIM_INPUT}
          control={control}
          name="url"
          label="Server"
          placeholder="cloud.example.com"
          hint="Nextcloud, or any other CalDAV server."
          inputMode="url"
        />
      )}
      <TextField
        {...VERBATIM_INPUT}
        control={control}
        name="username"
        label="Email or user name"
        inputMode="email"
      />
      <TextField
        {...VERBATIM_INPUT}
        control={control}
        name="password"
        label="App password"
        hint={service?.passwordHint ?? "Make one in your account's security settings."}
        autoComplete="off"
        secureTextEntry
      />
    </>
  );
}
