import { waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { buildAccount, buildMembership } from "../../../dev/records/account";
import { buildDocument } from "../../../dev/records/documents";
import { waitForRequest } from "../../../dev/testing/interactions";
import { server } from "../../../dev/testing/server";
import { createTestStore, disposeTestStores } from "../../../dev/testing/testStore";
import { createPickedFile, enqueueCertificate, parseUpload } from "../../../dev/testing/uploads";
import { deleteQueuedFile, findQueuedFileUri } from "../../services/queuedFiles";
import { setOnline, setSocketConnected } from "../connectionSlice";
import { selectToken, setMembershipId } from "../sessionSlice";
import { endSession } from "../sessionThunks";
import { selectUploadProgress, selectUserRequests } from "./queueSelectors";
import { listStoredRequests } from "./queueStorage";
import { enqueueJsonRequest } from "./queueThunks";

const account = buildAccount({
  memberships: [buildMembership("vendor_admin"), buildMembership("employee")],
});
const JSON_REQUEST = {
  method: "POST",
  url: "/documents/document-1/share",
  body: { facilityId: "facility-1" },
  entityTypes: ["document"],
};

async function createOfflineStore() {
  const { store } = await createTestStore({ account });
  store.dispatch(setOnline(false));
  return store;
}

/** Uses fake timers, and fails every request with a network error. */
async function createFailingStore() {
  const { store, services } = await createTestStore({ account });
  const sendRequest = jest
    .spyOn(services.apiClient, "request")
    .mockRejectedValue({ status: null, code: "network_error" });
  jest.useFakeTimers();
  return { store, sendRequest };
}

function listQueue(store) {
  return selectUserRequests(store.getState());
}

function waitForEmptyQueue(store) {
  return waitFor(() => expect(listQueue(store)).toEqual([]));
}

beforeEach(() => server.setResponse("uploadDocument", buildDocument()));

it("sends an upload queued offline exactly once after a restart", async () => {
  await enqueueCertificate(await createOfflineStore());
  await disposeTestStores();

  const { store } = await createTestStore();
  await waitForEmptyQueue(store);
  await disposeTestStores();

  expect(server.listRequests("uploadDocument")).toHaveLength(1);
  expect(listQueue((await createTestStore()).store)).toEqual([]);
});

it("repeats the same id when the app closed before the response", async () => {
  server.setPending("uploadDocument");
  await enqueueCertificate((await createTestStore({ account })).store);
  const { id } = parseUpload(await waitForRequest("uploadDocument"));
  await disposeTestStores();
  server.setResponse("uploadDocument", buildDocument());

  await waitForEmptyQueue((await createTestStore()).store);

  expect(server.listRequests("uploadDocument").map(parseUpload)).toMatchObject([
    { id: expect.any(String) },
    { id },
  ]);
});

it("sends the file with its name and MIME type after the cache was purged", async () => {
  const store = await createOfflineStore();
  const file = createPickedFile({ name: "policy.pdf", content: "policy" });
  await enqueueCertificate(store, file);
  new File(file.uri).delete();

  store.dispatch(setOnline(true));

  expect(parseUpload(await waitForRequest("uploadDocument")).file).toEqual({
    name: "policy.pdf",
    type: "application/pdf",
    content: "policy",
  });
});

it("keeps the uploads that two browser tabs queue offline", async () => {
  const firstTabStore = await createOfflineStore();
  const secondTabStore = await createOfflineStore();
  await enqueueCertificate(firstTabStore);
  await enqueueCertificate(secondTabStore);
  await disposeTestStores();

  await waitForEmptyQueue((await createTestStore()).store);

  expect(server.listRequests("uploadDocument")).toHaveLength(2);
});

it("drops an upload that another browser tab has sent", async () => {
  const firstTabStore = await createOfflineStore();
  await enqueueCertificate(firstTabStore);
  server.setPending("uploadDocument");
  const secondTabStore = await createOfflineStore();
  server.setResponse("uploadDocument", buildDocument());
  const [{ id }] = listQueue(secondTabStore);
  firstTabStore.dispatch(setOnline(true));
  await waitFor(async () => expect(await findQueuedFileUri(id)).toBeUndefined());

  secondTabStore.dispatch(setOnline(true));

  await waitFor(() => expect(listQueue(secondTabStore)).toEqual([]));
});

it("stores an upload without an absolute file path", async () => {
  await enqueueCertificate(await createOfflineStore());

  const storedQueue = JSON.stringify(await listStoredRequests());

  expect(storedQueue).toContain("certificate.pdf");
  expect(storedQueue).not.toContain("file://");
});

it("deletes its copy of the file after the upload", async () => {
  const store = await createOfflineStore();
  await enqueueCertificate(store);
  const [{ id }] = listQueue(store);

  store.dispatch(setOnline(true));

  await waitFor(async () => expect(await findQueuedFileUri(id)).toBeUndefined());
});

it("neither lists nor sends the previous user's queue", async () => {
  const previousStore = await createOfflineStore();
  await enqueueCertificate(previousStore, createPickedFile({ name: "previous.pdf" }));
  await previousStore.dispatch(endSession());
  await disposeTestStores();

  const { store } = await createTestStore({ account: { ...account, id: "user-2" } });
  await enqueueCertificate(store, createPickedFile({ name: "next.pdf" }));
  await waitForEmptyQueue(store);

  expect(server.listRequests("uploadDocument").map(parseUpload)).toMatchObject([
    { file: { name: "next.pdf" } },
  ]);
});

it("keeps an upload through a 401 and sends it after the next sign-in", async () => {
  server.setError("uploadDocument", 401, { code: "unauthenticated" });
  const { store } = await createTestStore({ account });
  await enqueueCertificate(store);
  await waitFor(() => expect(selectToken(store.getState())).toBeNull());
  await disposeTestStores();
  server.setResponse("uploadDocument", buildDocument());

  await waitForEmptyQueue((await createTestStore({ account })).store);

  expect(server.listRequests("uploadDocument")).toHaveLength(2);
});

it("sends an upload as the membership that enqueued it", async () => {
  const store = await createOfflineStore();
  await enqueueCertificate(store);
  store.dispatch(setMembershipId("employee-1"));

  store.dispatch(setOnline(true));

  expect((await waitForRequest("uploadDocument")).headers["x-membership-id"]).toBe(
    "vendor_admin-1",
  );
});

it("discards an upload whose membership was removed", async () => {
  server.setError("uploadDocument", 403, { code: "membership_not_found" });
  const { store } = await createTestStore({ account });

  await enqueueCertificate(store);

  await waitFor(() => expect(listQueue(store)).toEqual([]));
});

it("retries after 2, 4 and 8 seconds", async () => {
  const { store, sendRequest } = await createFailingStore();
  await enqueueCertificate(store);

  await jest.advanceTimersByTimeAsync(13_999);
  expect(sendRequest).toHaveBeenCalledTimes(3);
  await jest.advanceTimersByTimeAsync(1);
  expect(sendRequest).toHaveBeenCalledTimes(4);
});

it("sends an upload again after a 503", async () => {
  const { store } = await createTestStore({ account });
  server.setError("uploadDocument", 503, { code: "unavailable" });
  await enqueueCertificate(store);
  await waitForRequest("uploadDocument");

  server.setResponse("uploadDocument", buildDocument());

  await waitFor(() => expect(listQueue(store)).toEqual([]), { timeout: 10_000 });
  expect(server.listRequests("uploadDocument")).toHaveLength(2);
});

it("retries at once when the socket reconnects", async () => {
  const { store, sendRequest } = await createFailingStore();
  await enqueueCertificate(store);
  await jest.advanceTimersByTimeAsync(1);

  store.dispatch(setSocketConnected(true));
  await jest.advanceTimersByTimeAsync(1);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

it("limits progress to 1 and keeps the upload until its response", async () => {
  const { store, services } = await createTestStore({ account });
  jest.spyOn(services.apiClient, "request").mockImplementation(({ onUploadProgress }) => {
    onUploadProgress({ progress: 1.8 });
    return new Promise(() => undefined);
  });

  await enqueueCertificate(store);

  await waitFor(() =>
    expect(selectUploadProgress(store.getState(), listQueue(store)[0].id)).toBe(1),
  );
});

it("continues past an upload whose stored file is missing", async () => {
  const store = await createOfflineStore();
  await enqueueCertificate(store);
  await enqueueCertificate(store);
  await deleteQueuedFile(listQueue(store)[0].id);

  store.dispatch(setOnline(true));

  await waitFor(() =>
    expect(listQueue(store)).toMatchObject([{ error: { code: "queued_file_missing" } }]),
  );
});

it("sends a JSON request while an upload is unanswered", async () => {
  server.setPending("uploadDocument");
  const { store } = await createTestStore({ account });
  await enqueueCertificate(store);

  await store.dispatch(enqueueJsonRequest(JSON_REQUEST));

  expect((await waitForRequest("shareDocument")).body).toEqual(JSON_REQUEST.body);
});

it("discards a refused JSON request", async () => {
  server.setError("shareDocument", 404, { code: "not_found" });
  const { store } = await createTestStore({ account });

  await store.dispatch(enqueueJsonRequest(JSON_REQUEST));

  await waitFor(() => expect(listQueue(store)).toEqual([]));
});
