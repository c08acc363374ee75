export {
  browserSecretStorage,
  nativeSecretStorage,
  type SecretStorage,
} from "@wrenhouse/client/src/platform";
