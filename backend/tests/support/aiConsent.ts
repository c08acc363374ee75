/** Records `parent`'s decision on every configured AI server, as the app does. */
export async function decideAiConsent(parent, isGranted = true) {
  const hosts = Object.values(await parent.get("/ai/servers"));
  return parent.post("/ai/consent", { isGranted, hosts });
}
