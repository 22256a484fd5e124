import { startPostgres } from "./postgres";

/** The global setup for Vitest and Playwright: one cluster serves the whole run. */
export default async function setUpPostgres(): Promise<() => Promise<void>> {
    const cluster = await startPostgres();
    process.env["TEST_POSTGRES_URL"] = cluster.superuserUrl;
    return cluster.destroy;
}
