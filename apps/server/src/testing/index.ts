export { drawPicture } from "../demo/pictures";
export { smtpMailer } from "../mail/mailer";
export { FileStore } from "../media/file-store";
export type { ServerAccess } from "./access";
export type { TestClient, TestSocket } from "./client";
export type { NewPerson, TestOrganisation, TestPerson } from "./people";
export { testPassword } from "./people";
export type { ServerProcess } from "./process";
export { startServerProcess } from "./process";
export type { SentMail, TestServer, TestServerOptions } from "./server";

export { startTestServer } from "./server";
