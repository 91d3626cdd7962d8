import type { Icon } from "iconsax-react-nativejs";
import Car from "iconsax-react-nativejs/dist/esm/Car";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import Health from "iconsax-react-nativejs/dist/esm/Health";
import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import UserSearch from "iconsax-react-nativejs/dist/esm/UserSearch";
import type { DocumentType } from "../../api/generated";

export const documentIcons: Record<DocumentType, Icon> = {
  general_liability: ShieldTick,
  workers_compensation: Health,
  auto_liability: Car,
  criminal_record: UserSearch,
  photo_id: Personalcard,
  other: DocumentText,
};
