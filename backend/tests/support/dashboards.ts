import { RestClient } from "../../../dev/restClient";

/** Returns the client of a wall screen that `adult` has paired, with `dashboard` set. */
export async function pairDashboard(adult, name = "Kitchen") {
  const { code, token } = await new RestClient(adult.baseUrl).post("/dashboards/pairing");
  const dashboard = await adult.post("/dashboards", { code, name });
  return Object.assign(new RestClient(adult.baseUrl, token), { dashboard });
}
