import type { Icon } from "iconsax-react-nativejs";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import type { Role } from "../../api/generated";

export const roleIcons: Record<Role, Icon> = {
  admin: Buildings2,
  security: SecurityUser,
  vendor_admin: Briefcase,
  employee: Personalcard,
};
