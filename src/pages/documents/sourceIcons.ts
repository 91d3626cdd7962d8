import type { Icon } from "iconsax-react-nativejs";
import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import FolderOpen from "iconsax-react-nativejs/dist/esm/FolderOpen";
import Gallery from "iconsax-react-nativejs/dist/esm/Gallery";
import type { FileSource } from "./useFileSelection";

export const sourceIcons: Record<FileSource, Icon> = {
  camera: Camera,
  library: Gallery,
  file: FolderOpen,
};
