import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getConversationListQuery } from "@/lib/messages/queries";
import { searchConversations } from "@/lib/messages/search-conversations";
import {
  type ConversationFilter,
  getConversationFilter,
  isListedByServer,
} from "@/lib/messages/types";
import { listPageItems } from "@/lib/query/list-page-items";

import { useRegionCode } from "./use-region-code";
import { useServices } from "./use-services";

function useUnsentConversationIds(): string[] {
  const { drafts, outbox, listUnsentConversationIds } = useServices().messages;
  // The list depends on both stores.
  useStore(drafts.store, useShallow(listUnsentConversationIds));
  return useStore(outbox.store, useShallow(listUnsentConversationIds));
}

/** The server's list, below the new conversations that so far have only unsent content. */
export function useConversationList(filter: ConversationFilter, searchText: string) {
  const { api, directory, messages } = useServices();
  const query = useInfiniteQuery({
    ...getConversationListQuery(api, filter),
    // A list that is behind an open conversation would re-render for each of its messages.
    subscribed: useIsFocused(),
  });
  const { data, fetchNextPage } = query;
  const unsentIds = useUnsentConversationIds();
  const regionCode = useRegionCode();
  const contacts = useStore(directory.deviceContacts.store, (state) => state.entriesBySuffix);

  const conversations = useMemo(() => {
    const newConversations = unsentIds
      .flatMap((id) => messages.findConversation(id) ?? [])
      .filter((item) => !isListedByServer(item) && getConversationFilter(item) === filter);
    const allConversations = [...newConversations, ...listPageItems(data)];
    return searchConversations(allConversations, searchText, contacts, regionCode);
  }, [data, unsentIds, messages, filter, searchText, contacts, regionCode]);

  // The search runs on the phone, since only the phone knows the contacts' names.
  const shouldFetchPage =
    searchText !== "" && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage();
  }, [shouldFetchPage, data, fetchNextPage]);

  return { query, conversations };
}
