import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Divider } from "./divider";
import { Text } from "./text";

export function Card({ className = "", ...viewProps }: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      {...viewProps}
    />
  );
}

interface CardGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, as in Settings. */
export function CardGroup({ title, footer, children }: CardGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" variant="secondary" weight="semibold" className="px-1">
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="ml-4" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <Text variant="secondary" className="px-1">
          {footer}
        </Text>
      )}
    </View>
  );
}
