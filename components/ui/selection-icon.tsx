import { Icon } from "./icon";

/** The mark at the end of a radio or checkbox row. */
export function SelectionIcon({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkCircle" color="primary" />
  ) : (
    <Icon name="circle" color="outline" />
  );
}
