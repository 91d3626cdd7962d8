import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { ButtonAction } from "../Button";
import { IconTile } from "../IconTile";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";
import { Sheet, type SheetControl } from "./Sheet";

export interface MenuItem extends ButtonAction {
  icon: Icon;
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  control: SheetControl;
  title: string;
  items: MenuItem[];
}

export function MenuSheet({ control, title, items }: MenuSheetProps): ReactElement {
  return (
    <Sheet control={control} title={title}>
      <RowGroup isPlain>
        {items.map((item) => (
          <MenuRow key={item.label} item={item} onSelect={control.close} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function MenuRow({ item, onSelect }: { item: MenuItem; onSelect: () => void }): ReactElement {
  const { runAction } = useAsyncAction(() => {
    onSelect();
    return item.onPress();
  });

  return (
    <Row
      title={item.label}
      subtitle={item.description}
      titleColor={item.isDestructive ? "danger" : "text"}
      leading={<IconTile icon={item.icon} tone={item.isDestructive ? "danger" : "accent"} />}
      hasChevron={false}
      onPress={runAction}
    />
  );
}
