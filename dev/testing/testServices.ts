import { CameraScanner } from "../../src/components/scanner/CameraScanner";
import type { AppServices } from "../../src/services/AppServices";
import { server } from "./server";

export function createTestServices(): AppServices {
  return { apiUrl: server.url, Scanner: CameraScanner };
}
