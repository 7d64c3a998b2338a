import type { EmptyStateProps } from "@/components/ui/empty-state";

/** The empty state of a searchable list of colleagues. `title` applies when nothing is typed. */
export function getColleagueEmptyState(searchText: string, title: string): EmptyStateProps {
  return searchText.trim()
    ? { icon: "search", title: "No matches", message: "Try another name or extension." }
    : { icon: "team", title, message: "Your administrator adds colleagues to the directory." };
}
