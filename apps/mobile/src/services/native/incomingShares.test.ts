import { getResolvedSharedPayloadsAsync, getSharedPayloads } from "expo-sharing";

import { nativeIncomingShares } from "./incomingShares";

jest.mock("expo-sharing", () => ({ getSharedPayloads: jest.fn(), getResolvedSharedPayloadsAsync: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test("returns null when nothing was shared", async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([]);

  expect(await nativeIncomingShares.getPending()).toBeNull();
});

test("treats a shared URL as text and does not fetch it", async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([{ shareType: "url", value: "https://school.example/news" }]);

  expect(await nativeIncomingShares.getPending()).toEqual({ texts: ["https://school.example/news"], files: [] });
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test("returns the local copy of a shared file", async () => {
  const payload = { shareType: "file", value: "content://downloads/7" } as const;
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([
    {
      ...payload,
      contentType: "file",
      contentUri: "file:///cache/trip.pdf",
      contentMimeType: "application/pdf",
      originalName: "Trip.pdf",
      contentSize: 9,
    },
  ]);

  expect(await nativeIncomingShares.getPending()).toEqual({
    texts: [],
    files: [{ uri: "file:///cache/trip.pdf", name: "Trip.pdf", contentType: "application/pdf" }],
  });
});
