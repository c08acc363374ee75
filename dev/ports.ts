export const DEV_PORTS = { server: 4000, tools: 4001, calendars: 4002, inbox: 4025, phone: 8081, wall: 8082 };
