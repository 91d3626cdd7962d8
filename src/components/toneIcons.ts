import type { Icon } from "iconsax-react-nativejs";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import CloseCircle from "iconsax-react-nativejs/dist/esm/CloseCircle";
import Eye from "iconsax-react-nativejs/dist/esm/Eye";
import InfoCircle from "iconsax-react-nativejs/dist/esm/InfoCircle";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { Tone } from "../theme/palettes";

/** A status is never shown by color alone: each tone has a default icon. */
export const toneIcons: Record<Tone, Icon> = {
  accent: Eye,
  success: TickCircle,
  warning: Clock,
  danger: CloseCircle,
  neutral: InfoCircle,
};
