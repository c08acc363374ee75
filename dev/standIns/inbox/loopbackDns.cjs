// Preloaded into a built server, so that every SPF record allows loopback and no query leaves the machine.
require("node:dns/promises").resolve = () => Promise.resolve([["v=spf1 ip4:127.0.0.1 -all"]]);
