import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import { buildAccount, buildMembership } from "../../../dev/records/account";
import { buildGrantedVisit, buildVisit } from "../../../dev/records/visits";
import { mockLocationModule } from "../../../dev/testing/mockLocationModule";
import { server } from "../../../dev/testing/server";
import { createTestStore } from "../../../dev/testing/testStore";
import { signOut, startSession } from "../../redux/sessionThunks";
import { backgroundLocationTracker } from "./backgroundLocationTracker";
import { reconcileTracking } from "./reconcileTracking";
import { registerLocationTask } from "./registerLocationTask";
import { readTrackedVisit } from "./trackedVisitStorage";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const GRANT_TIMESTAMP = Date.parse("2027-01-11T13:00:00Z");
const GRANTED_VISIT = buildGrantedVisit({
  decidedAt: new Date(GRANT_TIMESTAMP).toISOString(),
  isAutoCheckOutEnabled: true,
});

let locationState;
let store;

beforeEach(async () => {
  locationState = mockLocationModule();
  server.setResponse("getVisit", GRANTED_VISIT);
  server.setResponse("recordPosition", GRANTED_VISIT);
  const appStore = await createTestStore({
    account: buildAccount({ memberships: [buildMembership("employee")] }),
    services: { locationTracker: backgroundLocationTracker },
  });
  store = appStore.store;

  registerLocationTask(appStore.services);
  await reconcileTracking(appStore.services, { visitId: "visit-1", membershipId: "employee-1" });
});

function buildLocation(minutesAfterGrant, accuracy = 10) {
  return {
    timestamp: GRANT_TIMESTAMP + minutesAfterGrant * 60_000,
    coords: { latitude: 40.0045, longitude: -74, accuracy },
  };
}

function runTask(taskBody) {
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask(taskBody);
}

/** Each number is a fix's time, in minutes after the grant. */
function deliverBatch(fixMinutes) {
  return runTask({ data: { locations: fixMinutes.map((minutes) => buildLocation(minutes)) } });
}

function listSentMinutes() {
  return server
    .listRequests("recordPosition")
    .map(({ body }) => (Date.parse(body.recordedAt) - GRANT_TIMESTAMP) / 60_000);
}

it("sends a fix as the visit's employee", async () => {
  await deliverBatch([1]);

  expect(server.listRequests("recordPosition")).toMatchObject([
    {
      params: { id: "visit-1" },
      headers: { authorization: "Bearer token-of-user-1", "x-membership-id": "employee-1" },
      body: { lat: 40.0045, lng: -74, accuracyM: 10, recordedAt: "2027-01-11T13:01:00.000Z" },
    },
  ]);
});

describe("sampling", () => {
  it("sends one fix per 5 minutes of an unordered batch, oldest first", async () => {
    await deliverBatch([11, 2, 1, 6, 3, 7, 12]);

    expect(listSentMinutes()).toEqual([1, 6, 11]);
  });

  it("makes no request for a batch within 5 minutes of the last sample", async () => {
    await deliverBatch([1]);

    await deliverBatch([2, 3]);

    expect(server.listRequests("getVisit")).toHaveLength(1);
  });

  it("accepts a fix that arrives 15 seconds early", async () => {
    await deliverBatch([1, 5.75]);

    expect(listSentMinutes()).toEqual([1, 5.75]);
  });

  it("takes one sample from concurrent batches", async () => {
    await Promise.all([deliverBatch([1]), deliverBatch([2]), deliverBatch([3])]);

    expect(listSentMinutes()).toEqual([1]);
  });

  it("skips a fix with a negative accuracy", async () => {
    await runTask({ data: { locations: [buildLocation(1, -1), buildLocation(2)] } });

    expect(listSentMinutes()).toEqual([2]);
  });
});

describe("before the grant", () => {
  beforeEach(() => server.setResponse("getVisit", buildVisit({ isAutoCheckOutEnabled: true })));

  it("sends no fix", async () => {
    await deliverBatch([-10, -5]);

    expect(listSentMinutes()).toEqual([]);
  });

  it("notices the grant without the app, and sends only later fixes", async () => {
    await deliverBatch([-3]);
    server.setResponse("getVisit", GRANTED_VISIT);

    await deliverBatch([2]);

    expect(listSentMinutes()).toEqual([2]);
  });
});

describe("the queue", () => {
  it("sends the fixes taken without signal once, in order", async () => {
    server.setReachable(false);
    await deliverBatch([1]);
    await deliverBatch([6]);
    server.setReachable(true);

    await deliverBatch([11]);
    await deliverBatch([16]);

    expect(listSentMinutes()).toEqual([1, 6, 11, 16]);
  });

  it("holds at most 24 hours of samples", async () => {
    server.setReachable(false);

    await deliverBatch(Array.from({ length: 400 }, (_, index) => index * 5));

    expect((await readTrackedVisit()).pendingFixes).toHaveLength(288);
  });
});

describe("after a failed SecureStore read", () => {
  beforeEach(async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
    await deliverBatch([1]);
  });

  it("makes no request", () => {
    expect(server.listRequests("getVisit")).toEqual([]);
  });

  it("sends the fix with the next sample", async () => {
    await deliverBatch([6]);

    expect(listSentMinutes()).toEqual([1, 6]);
  });
});

describe("position updates", () => {
  it.each(["denied", "alarm", "cancelled", "checked_out"])("stop in state %s", async (state) => {
    server.setResponse("getVisit", { ...GRANTED_VISIT, state });

    await deliverBatch([1]);

    expect(locationState.isUpdating).toBe(false);
    expect(listSentMinutes()).toEqual([]);
  });

  it("stop at the fix that checks the employee out", async () => {
    server.setResponse("recordPosition", { ...GRANTED_VISIT, state: "auto_checked_out" });

    await deliverBatch([1, 6]);

    expect(locationState.isUpdating).toBe(false);
    expect(listSentMinutes()).toEqual([1]);
  });

  it("stop when the session was revoked", async () => {
    server.setError("getVisit", 401, { code: "unauthenticated" });

    await deliverBatch([1]);

    expect(locationState.isUpdating).toBe(false);
  });

  it("stop at sign-out", async () => {
    server.setResponse("revokeSession");

    await store.dispatch(signOut());

    expect(locationState.isUpdating).toBe(false);
  });

  it("continue after a location error", async () => {
    await runTask({ data: null, error: { code: 0, message: "Location unknown" } });

    expect(locationState.isUpdating).toBe(true);
  });
});

it("never sends queued fixes as the next user", async () => {
  server.setReachable(false);
  await deliverBatch([1]);
  server.setReachable(true);
  await store.dispatch(startSession("token-of-user-2"));

  await deliverBatch([6]);

  expect(listSentMinutes()).toEqual([]);
});
