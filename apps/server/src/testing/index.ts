export type { TestClient, TestSocket } from "./client";
export type { NewPerson, TestOrganisation, TestPerson } from "./people";
export { testPassword } from "./people";
export type { SentMail, TestServer, TestServerOptions } from "./server";
export { startTestServer } from "./server";
