import type { ChildProcess } from "node:child_process";

import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import pg from "pg";

import { freePort } from "./ports";
import { findPostgresProgram } from "./programs";

export interface Cluster {
    /** Stops the cluster and deletes its files. */
    destroy: () => Promise<void>;
    /** Of the process that starts all the others. */
    pid: () => number;
    /** Starts again after `stop`, with the same data and port. */
    start: () => Promise<void>;
    /** "crash" skips the checkpoint, so the next start has to recover. */
    stop: (how?: "clean" | "crash") => Promise<void>;
    superuserUrl: string;
}

export interface TestDatabase {
    drop: () => Promise<void>;
    /** Sees every row: for arranging and inspecting, never for the server. */
    superuserUrl: string;
    /** As its owner, who has CREATEROLE and is no superuser. */
    url: string;
}

const owner = "care_chat_owner";
// Postgres refuses to run as root.
const nobody = { gid: 65534, uid: 65534 };
const account = process.getuid?.() === 0 ? nobody : undefined;

/** A throw-away cluster on loopback. Only a durable one flushes its commits to disk. */
export async function startPostgres({
    durable = false,
    tuning = [] as string[],
} = {}): Promise<Cluster> {
    const folder = await mkdtemp(path.join(tmpdir(), "care-chat-postgres-"));
    if (account) await chown(folder, account.uid, account.gid);
    const options = { ...account, cwd: folder };
    const password = randomUUID();
    const port = await freePort();
    const superuserUrl = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
    const settings = [
        "listen_addresses=127.0.0.1",
        `port=${port}`,
        "unix_socket_directories=",
        "max_connections=300",
        `fsync=${durable ? "on" : "off"}`,
        ...tuning,
    ];
    let server: ChildProcess | undefined;

    const abandon = (): void => void server?.kill("SIGQUIT");
    const start = async (): Promise<void> => {
        server = spawn(
            program("postgres"),
            ["-D", "data", ...settings.flatMap((setting) => ["-c", setting])],
            { ...options, stdio: ["ignore", "ignore", "pipe"] },
        );
        await untilReady(server);
    };
    const stop: Cluster["stop"] = async (how = "clean") => {
        if (server?.kill(how === "clean" ? "SIGINT" : "SIGQUIT"))
            await once(server, "exit");
    };

    await writeFile(path.join(folder, "password"), password);
    await promisify(execFile)(
        program("initdb"),
        [
            "--pgdata=data",
            "--username=postgres",
            "--pwfile=password",
            "--auth=scram-sha-256",
            "--encoding=UTF8",
            "--locale=C",
            "--no-sync",
        ],
        options,
    );
    process.once("exit", abandon);
    await start();
    await runSql(
        superuserUrl,
        `create role ${owner} login createrole password '${password}'`,
    );

    return {
        async destroy() {
            process.off("exit", abandon);
            await stop("crash");
            await rm(folder, { force: true, recursive: true });
        },
        pid: () => server?.pid ?? 0,
        start,
        stop,
        superuserUrl,
    };
}

/** An empty database, in the given cluster or else in the one that `postgres-setup` started for this run. */
export async function createDatabase(cluster?: Cluster): Promise<TestDatabase> {
    const clusterUrl =
        cluster?.superuserUrl ?? process.env["TEST_POSTGRES_URL"];
    if (!clusterUrl)
        throw new Error(
            "List @care-chat/testing/postgres-setup under globalSetup.",
        );
    const name = `test_${randomUUID().replaceAll("-", "")}`;
    await runSql(clusterUrl, `create database ${name} owner ${owner}`);
    const url = new URL(name, clusterUrl);
    const superuserUrl = url.href;
    url.username = owner;
    return {
        async drop() {
            await runSql(clusterUrl, `drop database ${name} with (force)`);
        },
        superuserUrl,
        url: url.href,
    };
}

/** Runs one statement on a connection of its own. */
export async function runSql<Row extends pg.QueryResultRow>(
    url: string,
    text: string,
    values: unknown[] = [],
): Promise<Row[]> {
    const client = new pg.Client(url);
    await client.connect();
    try {
        return (await client.query<Row>(text, values)).rows;
    } finally {
        await client.end();
    }
}

function program(name: string): string {
    const file = findPostgresProgram(name);
    if (!file)
        throw new Error(
            `Postgres 15 or later is needed, and "${name}" was not found. On Debian: apt-get install postgresql`,
        );
    return file;
}

function untilReady(server: ChildProcess): Promise<void> {
    return new Promise((resolve, reject) => {
        let log = "";
        const collect = (chunk: Buffer): void => {
            log += chunk.toString();
            if (!log.includes("ready to accept connections")) return;
            server.stderr?.off("data", collect).resume();
            resolve();
        };
        server.stderr?.on("data", collect);
        server.once("error", reject).once("close", () => {
            reject(new Error(`Postgres did not start:\n${log}`));
        });
    });
}
