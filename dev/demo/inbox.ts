import { createDemoForwarder } from "../standIns/inbox/demoForwarder";
import type { DemoFamily } from "./demoFamily";

export async function seedInbox({ context }: DemoFamily): Promise<void> {
  const forwarder = createDemoForwarder(context);
  if (!forwarder) return;
  await forwarder.forwardEmail({
    from: "Toy Outlet <deals@toys.example.com>",
    subject: "This weekend only",
    text: "Everything must go.",
  });
  await forwarder.forwardEmail(forwarder.samples["Water bill"]);
  await forwarder.forwardEmail(forwarder.samples["Party invitation"]);
}
