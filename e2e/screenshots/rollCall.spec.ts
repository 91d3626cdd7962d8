import { admitEmployee } from "../support/admitEmployee";
import { pressButton, pressButtons } from "../support/buttons";
import { capturePrintLayout } from "../support/capturePrintLayout";
import { defineScenes } from "../support/defineScenes";
import { createNewAdmin } from "../support/newUsers";
import { createTenant } from "../support/tenant";

const HISTORY_PATH = "/live/roll-call-history";

function buildRollCallPath({ id }) {
  return `/live/roll-call?rollCallId=${id}`;
}

async function buildRecordPath({ api }) {
  return buildRollCallPath((await api.get("/roll-calls")).items.at(-1));
}

/** Starts a roll call, or joins the running one, with every other person marked safe. */
async function startRollCall({ api }) {
  const rollCall = await api.post("/roll-calls");
  for (const { id } of rollCall.entries.filter((_entry, index) => index % 2 === 1)) {
    await api.put(`/roll-call-entries/${id}/mark`, { isSafe: true });
  }
  return rollCall;
}

async function buildActivePath(user) {
  return buildRollCallPath(await startRollCall(user));
}

async function createEvacuatedEmployee() {
  const tenant = await createTenant();
  await admitEmployee(tenant, tenant.employee);
  await startRollCall(tenant.security);
  return tenant.employee;
}

defineScenes("rollCall", [
  { name: "start-sheet", user: "security", path: "/live", prepare: pressButtons("Roll call") },
  {
    name: "record",
    user: "admin",
    path: buildRecordPath,
    prepare: (page) => capturePrintLayout(page, "rollCall/record.printed"),
    isMain: true,
  },
  { name: "active", user: "security", path: buildActivePath, hasQuery: true, isMain: true },
  {
    name: "queued-mark",
    user: "security",
    path: buildActivePath,
    prepare: async (page) => {
      await page.context().setOffline(true);
      await pressButton(page, "Mark safe · Kofi Mensah");
    },
  },
  {
    name: "undo-sheet",
    user: "security",
    path: buildActivePath,
    prepare: pressButtons("Safe · Jonas Weber"),
  },
  {
    name: "end-sheet",
    user: "security",
    path: buildActivePath,
    prepare: pressButtons("End roll call"),
  },
  {
    name: "banner",
    user: "admin",
    path: buildActivePath,
    prepare: pressButtons("Back"),
    isMain: true,
  },
  {
    name: "history",
    user: "admin",
    // Ends the sample facility's roll call, whose banner would appear in later scenes.
    path: async (user) => {
      await user.api.post(`/roll-calls/${(await startRollCall(user)).id}/end`);
      return HISTORY_PATH;
    },
    hasQuery: true,
  },
  { name: "history-empty", user: createNewAdmin, path: HISTORY_PATH },
  { name: "active-empty", user: createNewAdmin, path: buildActivePath },
  { name: "employee", user: createEvacuatedEmployee, isMain: true },
  { name: "employee-safe", user: createEvacuatedEmployee, prepare: pressButtons("I’m safe") },
]);
