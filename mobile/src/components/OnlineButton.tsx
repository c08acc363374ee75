import { NEEDS_CONNECTION } from "@wrenhouse/client";
import { useIsOnline } from "../hooks/useSyncEngine";
import { Button, type ButtonProps } from "../controls/Button";

/** A button for an action that only the server can perform. */
export function OnlineButton(props: ButtonProps) {
  return useIsOnline() ? <Button {...props} /> : <Button {...props} isDisabled note={NEEDS_CONNECTION} />;
}
