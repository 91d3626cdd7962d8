import type { Icon } from "iconsax-react-nativejs";
import Alarm from "iconsax-react-nativejs/dist/esm/Alarm";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import ChartSquare from "iconsax-react-nativejs/dist/esm/ChartSquare";
import CloseCircle from "iconsax-react-nativejs/dist/esm/CloseCircle";
import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import Eye from "iconsax-react-nativejs/dist/esm/Eye";
import Login from "iconsax-react-nativejs/dist/esm/Login";
import Logout from "iconsax-react-nativejs/dist/esm/Logout";
import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import Setting2 from "iconsax-react-nativejs/dist/esm/Setting2";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import type { AuditAction, AuditCategory, AuditEvent } from "../../api/generated";
import type { Tone } from "../../theme/palettes";
import { IconTile } from "../IconTile";

interface Appearance {
  icon: Icon;
  tone?: Tone;
}

const REFUSAL: Appearance = { icon: CloseCircle, tone: "danger" };
const WARNING: Appearance = { icon: Danger, tone: "danger" };

const CATEGORY_APPEARANCES: Record<AuditCategory, Appearance> = {
  approvals: { icon: ShieldTick, tone: "success" },
  visits: { icon: Login },
  documents: { icon: DocumentText },
  vendors: { icon: Briefcase },
  schedule: { icon: Calendar },
  settings: { icon: Setting2 },
  staff: { icon: SecurityUser },
  roll_calls: { icon: Alarm },
  reports: { icon: ChartSquare },
};

const ACTION_APPEARANCES: Partial<Record<AuditAction, Appearance>> = {
  "document.open": { icon: Eye },
  "document.reject": REFUSAL,
  "employee.reject": REFUSAL,
  "vendor.deny": REFUSAL,
  "vendor.suspend": REFUSAL,
  "vendor.lock": WARNING,
  "visit.request": { icon: ScanBarcode },
  "visit.alarm": WARNING,
  "visit.flag": WARNING,
  "visit.grant": { icon: TickCircle, tone: "success" },
  "visit.deny": REFUSAL,
  "visit.check_out": { icon: Logout, tone: "neutral" },
  "visit.auto_check_out": { icon: Logout, tone: "neutral" },
};

export function AuditEventIcon({ event }: { event: AuditEvent }): ReactElement {
  const appearance = ACTION_APPEARANCES[event.action] ?? CATEGORY_APPEARANCES[event.category];
  return <IconTile {...appearance} />;
}
