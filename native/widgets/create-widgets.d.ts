import type { Widgets } from "@/lib/adapters/widgets";

/** Each platform has its own widget library, and its own implementation of this function. */
export function createWidgets(): Widgets;
