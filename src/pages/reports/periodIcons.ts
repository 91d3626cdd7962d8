import type { Icon } from "iconsax-react-nativejs";
import Activity from "iconsax-react-nativejs/dist/esm/Activity";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import CalendarEdit from "iconsax-react-nativejs/dist/esm/CalendarEdit";
import ChartSquare from "iconsax-react-nativejs/dist/esm/ChartSquare";
import type { ReportPeriod } from "../../api/generated";

export const periodIcons: Record<ReportPeriod, Icon> = {
  realtime: Activity,
  weekly: ChartSquare,
  monthly: Calendar,
  custom: CalendarEdit,
};
