import { StandInServer } from "../StandInServer";

/** Listens on a new port for each test; see lifecycle.ts. */
export const server = new StandInServer();
