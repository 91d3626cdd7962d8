import { beforeEach } from "vitest";
import { clock } from "../../support/testServer.js";

// Server processes use the system clock, so the fixtures must too.
beforeEach(() => clock.setTime(new Date().toISOString()));
