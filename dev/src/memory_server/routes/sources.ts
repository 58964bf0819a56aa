import type { Source, SourceDetail, SourceKind, SourcePage } from "@bookbag/api";

import { buildSource, PHOTO_BYTES } from "../../demo/sources";
import { deleteById, findById, type RouteContext, type Routes } from "../route";

const PAGE_SIZE = 30;

function toSummary({ bodyText: _bodyText, files: _files, items: _items, ...source }: SourceDetail): Source {
  return source;
}

export const sourceRoutes: Routes = {
  "GET /sources": ({ database, query }): SourcePage => {
    const start = Number(query.get("cursor"));
    const end = start + PAGE_SIZE;
    return {
      sources: database.sources.slice(start, end).map(toSummary),
      nextCursor: end < database.sources.length ? String(end) : null,
    };
  },

  "POST /sources": ({ database, body }: RouteContext<FormData>): Source => {
    const getField = (name: string) => String(body.getAll(name)[0] ?? "");
    const source = buildSource({
      id: getField("id"),
      kind: getField("kind") as SourceKind,
      status: "processing",
      subject: null,
      bodyText: getField("text"),
      receivedAt: database.now.toISOString(),
    });
    database.sources = [source, ...database.sources.filter(({ id }) => id !== source.id)];
    return toSummary(source);
  },

  "GET /sources/:id": ({ database, params }): SourceDetail => {
    const source = findById(database.sources, params.id);
    const items = database.items.filter((item) => item.sourceId === source.id && !item.isDeleted);
    return { ...source, items: items.map((item) => ({ item, evidence: item.evidence })) };
  },

  "POST /sources/:id/retry": ({ database, params }): Source =>
    toSummary(Object.assign(findById(database.sources, params.id), { status: "processing", error: null })),

  "DELETE /sources/:id": ({ database, params, query }) => {
    deleteById(database.sources, params.id);
    for (const item of database.items.filter(({ sourceId }) => sourceId === params.id)) {
      Object.assign(item, { sourceId: null, evidence: null, isDeleted: query.get("deleteItems") === "true" });
    }
  },

  "GET /sources/:id/files/:fileId": ({ database, params }): ArrayBuffer => {
    findById(findById(database.sources, params.id).files, params.fileId);
    return PHOTO_BYTES.slice().buffer;
  },
};
