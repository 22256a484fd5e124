import type { Api } from "../http/api";
import type { MediaServices } from "./uploads";

import path from "node:path";

import { routes } from "@care-chat/protocol";

import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";

import { found } from "../http/refusal";
import { receive } from "./receive";
import { listSharedMedia } from "./shared-media";
import { storeUpload } from "./uploads";

export async function registerMediaRoutes(
    api: Api,
    services: MediaServices,
): Promise<void> {
    const { database, files } = services;
    await api.app.register(multipart);
    await api.app.register(fastifyStatic, {
        cacheControl: false,
        contentType: false,
        etag: false,
        lastModified: false,
        root: files.folder,
        serve: false,
        // The folder is made with the first upload.
        suppressWarning: true,
    });

    api.handle(routes.uploadMedia, async ({ caller, request }) =>
        storeUpload(services, caller, await receive(request, files)),
    );

    api.handle(routes.downloadMedia, async ({ caller, params, reply }) => {
        const { key } = params;
        const { fileName, mimeType } = found(
            await database.readAsUser(caller.id, (db) =>
                db
                    .selectFrom("attachments")
                    .select(["fileName", "mimeType"])
                    .where((eb) => eb.or({ storageKey: key, thumbKey: key }))
                    .executeTakeFirst(),
            ),
        );
        const file = path.relative(files.folder, files.pathOf(key));
        return reply.type(mimeType).download(file, fileName);
    });

    api.handle(routes.listSharedMedia, ({ caller, params, query }) =>
        database.readAsUser(caller.id, (db) =>
            listSharedMedia(db, params.id, query),
        ),
    );
}
