export type { HttpRequest, HttpResponse, SocketConnector, Transport } from "@wrenhouse/client";
